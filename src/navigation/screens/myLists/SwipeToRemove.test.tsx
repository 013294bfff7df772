import { fireEvent, render, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { SwipeToRemove } from './SwipeToRemove'

const removeItem = jest.fn()

const createRow = itemId => (
	<GestureHandlerRootView>
		<SwipeToRemove itemId={itemId} label='Remove' onRemove={() => removeItem(itemId)}>
			{() => null}
		</SwipeToRemove>
	</GestureHandlerRootView>
)

const fireSwipeEvent = name => fireEvent(screen.UNSAFE_getByType(Swipeable), name)

test('a row that is recycled during its animation removes the swiped item', () => {
	render(createRow('swiped'))
	fireSwipeEvent('swipeableWillOpen')

	screen.rerender(createRow('other'))
	fireSwipeEvent('swipeableOpen')

	expect(removeItem.mock.calls).toEqual([['swiped']])
})

test('a row that is dragged back during its animation removes nothing', () => {
	render(createRow('swiped'))
	fireSwipeEvent('swipeableWillOpen')

	fireSwipeEvent('swipeableWillClose')
	screen.unmount()

	expect(removeItem).not.toHaveBeenCalled()
})
