import { createNativeStorage } from './nativeStorage'

test('a later instance reads what an earlier one wrote', async () => {
	await createNativeStorage().setMany({ settings: '{}' })

	const values = await createNativeStorage().getMany(['settings', 'missing'])

	expect(values).toEqual({ settings: '{}', missing: null })
})
