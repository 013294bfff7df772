/** Start and end colors of mood and genre tiles. White text has a contrast above 4.5:1 on each. */
export const tileGradients = {
	amber: ['#A36700', '#6B3F00'],
	blue: ['#2468BA', '#11335F'],
	bronze: ['#8A6520', '#45300C'],
	flame: ['#C2481A', '#6E2208'],
	green: ['#1D804D', '#0C4128'],
	indigo: ['#343A7A', '#15172F'],
	orange: ['#A9531B', '#5E290D'],
	pink: ['#BE326D', '#5C1438'],
	red: ['#B0252F', '#521018'],
	slate: ['#47505E', '#181C23'],
	teal: ['#157A80', '#0A3C40'],
	violet: ['#6A39D0', '#2C166C']
}
