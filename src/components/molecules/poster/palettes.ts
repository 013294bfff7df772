export interface Palette {
	/** The background gradient runs from `top` to `bottom`. The name sits on `bottom`. */
	top: string
	bottom: string
	/** The main shape. A glyph on it is drawn in `bottom`. */
	accent: string
	secondary: string
	/** The name, and a glyph on the background. */
	light: string
}

export type PaletteFamily = keyof typeof PALETTES

function createPalette(
	top: string,
	bottom: string,
	accent: string,
	secondary: string,
	light: string
): Palette {
	return { top, bottom, accent, secondary, light }
}

export const PALETTES = {
	noir: [
		createPalette('#17416E', '#08131F', '#F4A640', '#1F5A8C', '#F7F1E5'),
		createPalette('#330E10', '#120606', '#E8433A', '#7A1E1E', '#F8EADB'),
		createPalette('#5C2D0C', '#211003', '#E8AE4A', '#8A4A16', '#FFF3DA'),
		createPalette('#731629', '#1E060C', '#FA5A60', '#A32A3E', '#FDEDE6'),
		createPalette('#12474A', '#061718', '#F2C94C', '#1D6F6B', '#F4F5E6'),
		createPalette('#2E3440', '#0D0F13', '#F5D33F', '#4C566A', '#F5F5F0'),
		createPalette('#35195C', '#0F0820', '#FF7A59', '#59308F', '#FBF0EA'),
		createPalette('#14304F', '#060D17', '#7CCBE8', '#255683', '#F0F8FC')
	],
	eerie: [
		createPalette('#240709', '#080203', '#E02A30', '#5C0F14', '#F3E6E0'),
		createPalette('#16301F', '#050B07', '#A9D66B', '#2C5234', '#EDF5E1'),
		createPalette('#26323B', '#080B0E', '#CBDDE2', '#44565F', '#F1F6F7'),
		createPalette('#2C1440', '#0B0512', '#F2762E', '#4F2569', '#FBECDD'),
		createPalette('#0C2438', '#03090F', '#F04E4E', '#1A4260', '#EAF1F6')
	],
	neon: [
		createPalette('#2F1060', '#0D0522', '#FF4A9E', '#6B2BC4', '#EAF6FF'),
		createPalette('#0D3E35', '#041512', '#74DBAC', '#1A6B59', '#E7FFF5'),
		createPalette('#29535A', '#08181B', '#9BD6CE', '#417A7E', '#EEFAF8'),
		createPalette('#122670', '#050A24', '#4FD2FA', '#2A4BB8', '#EDF8FF'),
		createPalette('#1C1A4D', '#08071C', '#FF8F4D', '#463C9C', '#FFF2E8'),
		createPalette('#40186B', '#10061F', '#C6F05A', '#6E34A8', '#F7FBEA')
	],
	warm: [
		createPalette('#D9683F', '#24425C', '#FFDFA3', '#3F7396', '#FFF6E2'),
		createPalette('#A34A22', '#38180C', '#FBCB7B', '#CC6F36', '#FFF4E0'),
		createPalette('#3E7658', '#142C22', '#F8D98B', '#5E9B6E', '#FBF8E6'),
		createPalette('#1F7A80', '#0C2E36', '#FFB98A', '#36A0A0', '#FFF5EA'),
		createPalette('#96403F', '#33151D', '#F8D5A6', '#C2635A', '#FFF3E6')
	],
	bright: [
		createPalette('#1479C9', '#0B2C5C', '#FFD640', '#46A6E8', '#FFFFFF'),
		createPalette('#DE4839', '#57121F', '#FFDB6E', '#F57B4F', '#FFF8EA'),
		createPalette('#0E9484', '#083840', '#FFE28A', '#3DBFA4', '#F5FFFB'),
		createPalette('#7444CF', '#25124F', '#FFC65C', '#A070EE', '#FFF9F0'),
		createPalette('#D23C7E', '#48103A', '#8DF0DC', '#F06CA2', '#FFF5FA'),
		createPalette('#DB6F14', '#52200A', '#FFEDB8', '#F59C36', '#FFFAEE')
	],
	rose: [
		createPalette('#7C3668', '#26102C', '#FFB48C', '#A8507F', '#FFF1E8'),
		createPalette('#B83A5E', '#3A0E22', '#FFD3CC', '#DE6580', '#FFF5F2'),
		createPalette('#3D3F8A', '#171436', '#FFA3B8', '#6A5DB0', '#FFF1F4'),
		createPalette('#C7584F', '#3D1530', '#FFDDA8', '#E58268', '#FFF6EA'),
		createPalette('#1F5B66', '#0C222B', '#FF9F9A', '#357F86', '#FFF2EE')
	],
	dusk: [
		createPalette('#2F5687', '#0F1C31', '#C2DDF5', '#4C78AB', '#F4F9FF'),
		createPalette('#4B476E', '#171526', '#F0C9A0', '#6F6896', '#FBF4EC'),
		createPalette('#3C5A55', '#111D1C', '#E8D9AE', '#5B8077', '#F8F5E8'),
		createPalette('#5E3A44', '#1D1116', '#EDB088', '#87565C', '#FBF0E6'),
		createPalette('#23395B', '#0B1220', '#EE8265', '#3B5A85', '#FBF1EA')
	],
	earth: [
		createPalette('#9C3D16', '#291007', '#F9BE55', '#C4622A', '#FFF2D9'),
		createPalette('#525A2C', '#161A0C', '#E9D38A', '#7A8044', '#F8F4DF'),
		createPalette('#16503F', '#071A15', '#E8BE5A', '#2A7658', '#F8F4E0'),
		createPalette('#1E3566', '#0A1126', '#E9C46A', '#38548F', '#FBF5E2'),
		createPalette('#701C1C', '#1F0808', '#EDBB63', '#9C3528', '#FCF1DC')
	]
} satisfies Record<string, Palette[]>
