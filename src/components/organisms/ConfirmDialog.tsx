import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { TextField } from '@/components/atoms/TextField'

import { DialogFrame } from './DialogFrame'

interface ContentProps {
	message: string
	confirmLabel: string
	/** Null omits the cancel button, which makes the dialog a notice. */
	cancelLabel?: string | null
	isDestructive?: boolean
	/** Text that the user must type, in any letter case, to enable the confirm button. */
	requiredText?: string
	onConfirm: () => void
	onCancel: () => void
}

interface Props extends ContentProps {
	isVisible: boolean
	title: string
}

export function ConfirmDialog({ isVisible, title, ...contentProps }: Props) {
	return (
		<DialogFrame isVisible={isVisible} title={title} onDismiss={contentProps.onCancel}>
			<ConfirmDialogContent {...contentProps} />
		</DialogFrame>
	)
}

/** Unmounts with the modal, so `typedText` is empty each time the dialog opens. */
function ConfirmDialogContent({
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	isDestructive = false,
	requiredText,
	onConfirm,
	onCancel
}: ContentProps) {
	const [typedText, setTypedText] = useState('')
	const canConfirm = !requiredText || typedText.trim().toLowerCase() === requiredText.toLowerCase()
	const prompt = `Type ${requiredText} to confirm`
	return (
		<>
			<AppText color='textSecondary'>{message}</AppText>
			{requiredText && (
				<View style={styles.prompt}>
					<AppText variant='label'>{prompt}</AppText>
					<TextField
						aria-label={prompt}
						autoCapitalize='characters'
						autoComplete='off'
						autoCorrect={false}
						value={typedText}
						onChangeText={setTypedText}
					/>
				</View>
			)}
			<View style={styles.actions}>
				{cancelLabel !== null && (
					<Button
						label={cancelLabel}
						variant='secondary'
						onPress={onCancel}
						style={styles.action}
					/>
				)}
				<Button
					label={confirmLabel}
					variant={isDestructive ? 'danger' : 'primary'}
					disabled={!canConfirm}
					onPress={onConfirm}
					style={styles.action}
				/>
			</View>
		</>
	)
}

const styles = StyleSheet.create(theme => ({
	prompt: { gap: theme.spacing.sm },
	actions: {
		flexDirection: 'row',
		flexWrap: 'wrap-reverse',
		gap: theme.spacing.sm,
		marginTop: theme.spacing.sm
	},
	action: { flexGrow: 1, maxWidth: '100%' }
}))
