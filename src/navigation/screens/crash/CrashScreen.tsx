import { Screen } from '@/components/atoms/Screen'
import { EmptyState } from '@/components/molecules/EmptyState'

/** The error boundary's fallback. `resetError` mounts a new navigator, which starts at Search. */
export function CrashScreen({ resetError }: { resetError: () => void }) {
	return (
		<Screen edges={['top', 'bottom']}>
			<EmptyState
				icon='error'
				title='Something went wrong'
				message="This screen couldn't be shown. Your saved lists, ratings and notes are not affected."
				actions={[{ label: 'Back to Search', onPress: resetError }]}
			/>
		</Screen>
	)
}
