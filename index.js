import { AppRegistry } from 'react-native'
import { App } from '@/App'
import { createNativeAdapters } from '@/platform/nativeAdapters'
import { name } from './app.json'

const adapters = createNativeAdapters()

function NativeApp() {
	return <App adapters={adapters} />
}

AppRegistry.registerComponent(name, () => NativeApp)
