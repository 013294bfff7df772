/** SVG path data for the 200 × 300 poster canvas. Joined outlines cost one native node. */

export const CANVAS_WIDTH = 200
export const CANVAS_HEIGHT = 300

type Point = [x: number, y: number]

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
	const arc = `a${radiusX} ${radiusY} 0 1 0`
	return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`
}

export function drawCircle(x: number, y: number, radius: number): string {
	return drawEllipse(x, y, radius, radius)
}

export function drawRectangle(x: number, y: number, width: number, height: number): string {
	return `M${x} ${y}h${width}v${height}h${-width}Z`
}

function drawPolygon(...points: Point[]): string {
	return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`
}

export function drawDiamond(x: number, y: number, radius: number): string {
	return drawPolygon([x, y - radius], [x + radius, y], [x, y + radius], [x - radius, y])
}

/** A rectangle centered on the canvas, with a semicircular top. */
export function drawArch(top: number, bottom: number, radius: number): string {
	const left = CANVAS_WIDTH / 2 - radius
	return `M${left} ${bottom}V${top + radius}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${bottom}Z`
}

export function drawSparkle(x: number, y: number, radius: number): string {
	const curve = `Q${x} ${y}`
	return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`
}

export function drawSeries(count: number, drawItem: (index: number) => string): string {
	return Array.from({ length: count }, (_, index) => drawItem(index)).join('')
}

function getPolarPoint([x, y]: Point, radius: number, turns: number): Point {
	return [x + radius * Math.sin(turns * 2 * Math.PI), y - radius * Math.cos(turns * 2 * Math.PI)]
}

/** Wedges that extend from `center` past the edges of the canvas. */
export function drawRays(center: Point, rayCount: number): string {
	return drawSeries(rayCount, index =>
		drawPolygon(
			center,
			getPolarPoint(center, CANVAS_HEIGHT, (index - 0.25) / rayCount),
			getPolarPoint(center, CANVAS_HEIGHT, (index + 0.25) / rayCount)
		)
	)
}

export function drawStar(center: Point, radii: [number, number], pointCount: number): string {
	const vertices = Array.from({ length: 2 * pointCount }, (_, index) =>
		getPolarPoint(center, index % 2 ? radii[0] : radii[1], index / (2 * pointCount))
	)
	return drawPolygon(...vertices)
}
