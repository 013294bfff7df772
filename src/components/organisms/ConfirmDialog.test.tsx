import { screen } from '@testing-library/react-native'
import { useState } from 'react'

import { Button } from '@/components/atoms/Button'
import { renderApp } from '@/test/renderApp'

import { ConfirmDialog } from './ConfirmDialog'

function EraseDialog() {
	const [isVisible, setIsVisible] = useState(true)
	return (
		<>
			<Button label='Open' onPress={() => setIsVisible(true)} />
			<ConfirmDialog
				isVisible={isVisible}
				title='Erase everything?'
				message='This cannot be undone.'
				confirmLabel='Erase'
				requiredText='ERASE'
				onConfirm={() => setIsVisible(false)}
				onCancel={() => setIsVisible(false)}
			/>
		</>
	)
}

const getField = () => screen.getByLabelText('Type ERASE to confirm')
const getConfirmButton = () => screen.getByRole('button', { name: 'Erase' })

test('cannot be confirmed with a part of the required text', async () => {
	const { user } = await renderApp({ ui: <EraseDialog /> })

	await user.type(getField(), 'ERAS')

	expect(getConfirmButton()).toBeDisabled()
})

test('accepts the required text in any case and with surrounding spaces', async () => {
	const { user } = await renderApp({ ui: <EraseDialog /> })

	await user.type(getField(), 'Erase ')

	expect(getConfirmButton()).toBeEnabled()
})

test('requires the text again after it was cancelled', async () => {
	const { user } = await renderApp({ ui: <EraseDialog /> })
	await user.type(getField(), 'ERASE')
	await user.press(screen.getByRole('button', { name: 'Cancel' }))

	await user.press(screen.getByRole('button', { name: 'Open' }))

	expect(getConfirmButton()).toBeDisabled()
})
