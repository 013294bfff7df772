import { fireEvent, screen } from '@testing-library/react-native'

import { buildTitle } from '@/test/buildTitle'
import { renderApp } from '@/test/renderApp'

import { createMemoryStorage } from '../../../../dev/storage/memoryStorage'

const title = buildTitle()

async function renderDetail(storedValues) {
	const storage = createMemoryStorage(storedValues)
	const { user } = await renderApp({
		adapters: { storage },
		routes: [{ name: 'TitleDetail', params: { title } }]
	})
	return { storage, pressControl: (role, name) => user.press(screen.getByRole(role, { name })) }
}

test.each(['Favorite', 'Watch Later'])('%s toggles on and off', async name => {
	const { pressControl } = await renderDetail()

	await pressControl('switch', name)
	expect(screen.getByRole('switch', { name })).toBeChecked()
	await pressControl('switch', name)

	expect(screen.getByRole('switch', { name })).not.toBeChecked()
})

test('a star sets the rating, and the same star clears it', async () => {
	const { pressControl } = await renderDetail()

	await pressControl('radio', '4 stars')
	expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked()
	await pressControl('radio', '4 stars')

	expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen()
})

test('a saved note shows in place', async () => {
	const { pressControl } = await renderDetail()
	await pressControl('button', 'Note')
	fireEvent.changeText(screen.getByPlaceholderText(/Who recommended it/), 'The diner scene')

	await pressControl('button', 'Save')

	expect(screen.getByText('The diner scene')).toBeOnTheScreen()
})

test('a failed write is shown until Retry stores it', async () => {
	const { storage, pressControl } = await renderDetail()
	const setMany = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'))
	await pressControl('switch', 'Favorite')
	expect(screen.getByText("Your changes aren't saved yet")).toBeOnTheScreen()
	setMany.mockRestore()

	await pressControl('button', 'Retry')

	expect(storage.values.has('record:mv:949')).toBe(true)
	expect(screen.queryByText("Your changes aren't saved yet")).not.toBeOnTheScreen()
})

test('a change to an unreadable record is refused with a message', async () => {
	const { pressControl } = await renderDetail({ 'record:mv:949': '{' })

	await pressControl('switch', 'Favorite')

	expect(screen.getByText(/^Not saved/)).toBeOnTheScreen()
	expect(screen.getByRole('switch', { name: 'Favorite' })).not.toBeChecked()
})

test('the note editor does not open on an unreadable record', async () => {
	const { pressControl } = await renderDetail({ 'record:mv:949': '{' })

	await pressControl('button', 'Note')

	expect(screen.queryByPlaceholderText(/Who recommended it/)).not.toBeOnTheScreen()
})
