/** The requests that the preview and Metro forward to the server, and the server's address. */
module.exports = {
	apiPathPattern: '^/(search|titles|posters|health)(/|$)',
	serverUrl: process.env.SERVER_URL ?? 'http://127.0.0.1:8000'
}
