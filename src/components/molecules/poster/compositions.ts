import type { Palette } from './palettes'
import {
	drawArch,
	drawCircle,
	drawDiamond,
	drawEllipse,
	drawRays,
	drawRectangle,
	drawSeries,
	drawSparkle,
	drawStar
} from './shapes'

type Layer = [pathData: string, color: keyof Palette, opacity?: number]

export interface Composition {
	/** Back to front. Bright layers end above y = 205, where the name starts. */
	layers: Layer[]
	/** The glyph's center, size and color. */
	glyph: { x: number; y: number; size: number; color: keyof Palette }
}

export type CompositionName = keyof typeof COMPOSITIONS

const STARS = [
	drawSparkle(26, 30, 7),
	drawSparkle(174, 52, 5),
	drawCircle(58, 16, 1.4),
	drawCircle(150, 20, 1.6),
	drawCircle(14, 78, 1.3),
	drawCircle(188, 104, 1.3)
].join('')

export const COMPOSITIONS = {
	sunset: {
		layers: [
			[drawCircle(100, 110, 70), 'accent'],
			[drawSeries(5, row => drawRectangle(0, 154 + row * 7, 200, 1.4 + row * 0.8)), 'bottom', 0.85]
		],
		glyph: { x: 100, y: 103, size: 88, color: 'bottom' }
	},
	stripes: {
		layers: [
			['M0 70L160 0H200V12L0 100Z', 'accent'],
			['M0 108L200 20V42L0 130Z', 'accent', 0.6],
			['M0 138L200 50V65L0 153Z', 'accent', 0.3]
		],
		glyph: { x: 122, y: 138, size: 108, color: 'light' }
	},
	spotlight: {
		layers: [
			['M82 0H118L188 186H12Z', 'accent', 0.95],
			[drawEllipse(100, 186, 88, 10), 'light']
		],
		glyph: { x: 100, y: 139, size: 86, color: 'bottom' }
	},
	rings: {
		layers: [
			[drawCircle(100, 106, 134), 'accent', 0.1],
			[drawCircle(100, 106, 100), 'accent', 0.2],
			[drawCircle(100, 106, 76), 'accent', 0.4],
			[drawCircle(100, 106, 54), 'accent']
		],
		glyph: { x: 100, y: 106, size: 74, color: 'bottom' }
	},
	hills: {
		layers: [
			[drawCircle(154, 50, 24), 'accent'],
			['M0 158Q46 132 100 158T200 140V300H0Z', 'secondary'],
			['M0 200Q96 166 200 196V300H0Z', 'bottom']
		],
		glyph: { x: 74, y: 108, size: 100, color: 'light' }
	},
	sunburst: {
		layers: [
			[drawRays([100, 108], 14), 'accent', 0.22],
			[drawCircle(100, 108, 58), 'accent'],
			['M0 206Q100 180 200 206V300H0Z', 'bottom']
		],
		glyph: { x: 100, y: 108, size: 80, color: 'bottom' }
	},
	doorway: {
		layers: [
			[drawArch(16, 176, 72), 'secondary', 0.55],
			[drawArch(34, 176, 54), 'accent'],
			[drawRectangle(0, 176, 200, 124), 'bottom'],
			['M46 179H154L164 187H36Z', 'accent', 0.55],
			['M32 190H168L178 198H22Z', 'accent', 0.22]
		],
		glyph: { x: 100, y: 122, size: 86, color: 'bottom' }
	},
	skyline: {
		layers: [
			[drawCircle(106, 86, 60), 'accent'],
			[
				'M0 124H18V104H36V150H58V138H78V160H126V146H150V128H166V110H184V134H200V300H0Z',
				'secondary'
			],
			['M0 164H24V146H46V176H68V166H92V184H116V170H140V180H158V154H182V172H200V300H0Z', 'bottom'],
			[
				drawSeries(3, row => drawRectangle(29 + (row % 2) * 8, 153 + row * 10, 4, 5)) +
					drawSeries(3, row => drawRectangle(173 - (row % 2) * 9, 161 + row * 10, 4, 5)),
				'accent',
				0.8
			]
		],
		glyph: { x: 106, y: 84, size: 80, color: 'bottom' }
	},
	peaks: {
		layers: [
			[drawCircle(100, 92, 62), 'accent'],
			['M0 142L30 112L78 162L104 146L124 158L172 104L200 134V300H0Z', 'secondary'],
			['M0 186L44 160L96 194L150 164L200 190V300H0Z', 'bottom']
		],
		glyph: { x: 100, y: 88, size: 80, color: 'bottom' }
	},
	eclipse: {
		layers: [
			[STARS, 'light', 0.85],
			[drawCircle(100, 110, 82), 'accent', 0.14],
			[drawCircle(100, 110, 68), 'accent'],
			[drawCircle(105, 114, 61), 'bottom']
		],
		glyph: { x: 105, y: 114, size: 78, color: 'light' }
	},
	facets: {
		layers: [
			[drawDiamond(100, 106, 150), 'secondary', 0.3],
			[drawDiamond(100, 106, 120), 'secondary', 0.6],
			[drawDiamond(100, 106, 92), 'accent'],
			[drawDiamond(100, 106, 86), 'bottom'],
			[
				drawSeries(4, corner => drawDiamond(corner % 2 ? 158 : 42, corner < 2 ? 48 : 164, 6)),
				'accent'
			]
		],
		glyph: { x: 100, y: 106, size: 78, color: 'accent' }
	},
	grid: {
		layers: [
			[STARS, 'light', 0.7],
			['M100 14L186 162H14Z', 'accent'],
			[drawRectangle(0, 162, 200, 138), 'bottom'],
			[
				drawSeries(4, row => drawRectangle(0, 162 + row * (row + 1) * 2.8, 200, 1.2)) +
					drawSeries(9, column => `M${column * 25} 162h1.2L${column * 50 - 100} 204Z`),
				'accent',
				0.6
			]
		],
		glyph: { x: 100, y: 118, size: 72, color: 'bottom' }
	},
	cutout: {
		layers: [
			['M10 44L170 12L192 170L38 196Z', 'secondary', 0.8],
			[
				'M32 28L104 34L110 26L176 38L168 104L174 112L164 184L92 178L84 186L24 174L32 108L26 98Z',
				'accent'
			]
		],
		glyph: { x: 100, y: 106, size: 106, color: 'bottom' }
	},
	rosette: {
		layers: [
			[drawSparkle(24, 28, 12) + drawSparkle(178, 178, 10) + drawSparkle(176, 26, 6), 'light'],
			[drawStar([100, 106], [72, 88], 16), 'secondary'],
			[drawStar([100, 106], [60, 70], 16), 'accent']
		],
		glyph: { x: 100, y: 106, size: 82, color: 'bottom' }
	},
	blinds: {
		layers: [
			[drawSeries(8, row => `M0 ${row * 22 - 10}l200 38v13l-200 -38Z`), 'accent', 0.26],
			[drawCircle(100, 108, 62), 'bottom']
		],
		glyph: { x: 100, y: 108, size: 86, color: 'accent' }
	}
} satisfies Record<string, Composition>
