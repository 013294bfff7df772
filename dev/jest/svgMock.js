module.exports = 'SvgFile'
