import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { buildTitle } from '@/test/buildTitle'
import { renderApp } from '@/test/renderApp'

import { buildStoredValues } from '../../../../dev/storage/buildStoredValues'
import { createMemoryStorage } from '../../../../dev/storage/memoryStorage'

const title = buildTitle()

async function renderEditor(text) {
	const record = { note: { savedAt: '2026-01-08T10:00:00.000Z', text } }
	const storage = createMemoryStorage(text ? buildStoredValues([{ title, record }]) : {})
	const { pressButton } = await renderApp({
		adapters: { storage },
		routes: [{ name: 'NoteEditor', params: { title } }]
	})
	const readStoredText = () => JSON.parse(storage.values.get('record:mv:949') ?? '{}').note?.text
	return { storage, pressButton, readStoredText }
}

const enterText = text => fireEvent.changeText(screen.getByLabelText('Note'), text)
const isEditorOpen = () => screen.queryByLabelText('Note') !== null

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('Save stores the text and closes the editor', async () => {
	const { pressButton, readStoredText } = await renderEditor()
	enterText('Diner ☕\nscene')

	await pressButton('Save')

	expect(readStoredText()).toBe('Diner ☕\nscene')
	expect(isEditorOpen()).toBe(false)
})

test('the counter counts an emoji as one character', async () => {
	await renderEditor()

	enterText('🎬'.repeat(2000))

	expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen()
	expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled()
})

test('text over the limit stays in the field and cannot be saved', async () => {
	await renderEditor()

	enterText('a'.repeat(2003))

	expect(screen.getByText('Too long by 3 characters.')).toBeOnTheScreen()
	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('a screen reader hears once that the text is over the limit', async () => {
	await renderEditor()

	enterText('a'.repeat(2001))
	enterText('a'.repeat(2002))

	expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
		['The note is too long to save.']
	])
})

test('blank text cannot replace a note', async () => {
	await renderEditor('Diner')

	enterText(' \n')

	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('Delete removes the note only after confirmation', async () => {
	const { pressButton, readStoredText } = await renderEditor('Diner')

	await pressButton('Delete')
	expect(readStoredText()).toBe('Diner')
	await pressButton('Delete note')

	expect(readStoredText()).toBeUndefined()
	expect(isEditorOpen()).toBe(false)
})

test('leaving without changes asks nothing', async () => {
	const { pressButton } = await renderEditor('Diner')

	await pressButton('Back')

	expect(isEditorOpen()).toBe(false)
})

test('"Keep editing" keeps unsaved text', async () => {
	const { pressButton } = await renderEditor()
	enterText('Unsaved')

	await pressButton('Back')
	await pressButton('Keep editing')

	expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved')
})

test('"Discard" leaves the stored note as it was', async () => {
	const { pressButton, readStoredText } = await renderEditor('Diner')
	enterText('Unsaved')

	await pressButton('Back')
	await pressButton('Discard')

	expect(readStoredText()).toBe('Diner')
	expect(isEditorOpen()).toBe(false)
})

test('a failed write keeps the editor open for another attempt', async () => {
	const { storage, pressButton, readStoredText } = await renderEditor()
	const setMany = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'))
	enterText('Diner')

	await pressButton('Save')
	expect(screen.getByText(/couldn't be saved to your device/)).toBeOnTheScreen()
	setMany.mockRestore()
	await pressButton('Save')

	expect(readStoredText()).toBe('Diner')
})
