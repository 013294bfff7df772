// `npx react-native-asset` links these files into android/ and ios/.
module.exports = {
	assets: ['./src/assets/fonts']
}
