import { useState } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Screen } from '@/components/atoms/Screen'
import { TextField } from '@/components/atoms/TextField'
import { PageHeader } from '@/components/molecules/PageHeader'
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { RootScreenProps } from '@/navigation/routes'
import { MAX_NOTE_LENGTH } from '@/store/savedTitles/titleRecord'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'
import { joinFacts } from '@/utils/format'

import { useNoteDraft } from './useNoteDraft'

const fillStyle = { flex: 1 }

export function NoteEditorScreen({ route }: RootScreenProps<'NoteEditor'>) {
	const { title } = route.params
	const draft = useNoteDraft(title)
	const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
	const counter = [draft.characterCount, MAX_NOTE_LENGTH].map(count =>
		count.toLocaleString('en-US')
	)
	// The visible length error has a count, which would be spoken again after every keystroke.
	useAnnouncement(draft.isTooLong ? 'The note is too long to save.' : (draft.errorMessage ?? null))

	return (
		<Screen edges={['top', 'bottom']}>
			<PageHeader title='Your note' subtitle={joinFacts([title.name, title.year])} />
			<KeyboardAvoidingView behavior='padding' automaticOffset style={fillStyle}>
				<View style={styles.form}>
					{/* No maxLength: it would silently cut off the end of pasted text. */}
					<TextField
						multiline
						autoFocus
						aria-label='Note'
						placeholder='Who recommended it? What did you think?'
						value={draft.text}
						onChangeText={draft.setText}
						hasError={draft.isTooLong}
						style={styles.field}
					/>
					<View style={styles.status}>
						<AppText
							variant='caption'
							color={draft.errorMessage ? 'danger' : 'textSecondary'}
							maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
							style={styles.message}>
							{draft.errorMessage ?? 'Stays on this device'}
						</AppText>
						<AppText
							variant='caption'
							aria-label={`${counter.join(' of ')} characters`}
							color={draft.isTooLong ? 'danger' : 'textSecondary'}
							maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
							style={styles.counter}>
							{counter.join(' / ')}
						</AppText>
					</View>
					<View style={styles.actions}>
						{draft.isExistingNote && (
							<Button
								label='Delete'
								variant='secondary'
								disabled={draft.isBusy}
								onPress={() => setIsConfirmingDelete(true)}
							/>
						)}
						<Button
							label='Save'
							disabled={!draft.canSave || draft.isBusy}
							onPress={draft.saveText}
							style={styles.save}
						/>
					</View>
				</View>
			</KeyboardAvoidingView>
			<ConfirmDialog
				isVisible={isConfirmingDelete}
				isDestructive
				title='Delete this note?'
				message={`Your note on ${title.name} can't be recovered.`}
				confirmLabel='Delete note'
				onConfirm={() => {
					setIsConfirmingDelete(false)
					draft.deleteNote()
				}}
				onCancel={() => setIsConfirmingDelete(false)}
			/>
			<ConfirmDialog
				isVisible={draft.isConfirmingDiscard}
				isDestructive
				title='Discard your changes?'
				message="What you typed hasn't been saved."
				confirmLabel='Discard'
				cancelLabel='Keep editing'
				onConfirm={draft.discardText}
				onCancel={draft.cancelDiscard}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	form: {
		flex: 1,
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.lg,
		paddingBottom: theme.spacing.md
	},
	field: {
		flex: 1,
		paddingTop: theme.spacing.md,
		paddingBottom: theme.spacing.md,
		lineHeight: theme.typography.body.lineHeight,
		textAlignVertical: 'top'
	},
	status: { flexDirection: 'row', gap: theme.spacing.md },
	message: { flex: 1 },
	counter: { fontVariant: ['tabular-nums'] },
	actions: { flexDirection: 'row', gap: theme.spacing.sm, marginTop: theme.spacing.xs },
	save: { flex: 1 }
}))
