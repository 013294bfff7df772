const { mergeConfig } = require('@react-native/metro-config')
const { createProxyMiddleware } = require('http-proxy-middleware')
const baseConfig = require('../metro.config')
const { apiPathPattern, serverUrl } = require('./apiProxy.js')

const proxyApi = createProxyMiddleware({
	target: serverUrl,
	pathFilter: pathname => new RegExp(apiPathPattern).test(pathname)
})

// A phone cannot reach the server on the loopback interface, so a debug build calls it through Metro.
module.exports = mergeConfig(baseConfig, {
	server: {
		enhanceMiddleware: handleMetroRequest => (request, response, next) =>
			proxyApi(request, response, () => handleMetroRequest(request, response, next))
	}
})
