import { useState } from 'react'
import { Linking } from 'react-native'
import { useToast } from '@/hooks/useToast'
import { getWebHost } from './links'

/** `requestLink` asks for confirmation through a `ConfirmDialog` that receives `dialogProps`. */
export function useExternalLink() {
	const { showToast } = useToast()
	// The link outlives `isVisible`, so the message stays in place while the dialog fades out.
	const [link, setLink] = useState({ url: '', host: '' })
	const [isVisible, setIsVisible] = useState(false)
	const showFailure = () => showToast({ message: "This link can't be opened" })

	function requestLink(url: string): void {
		const host = getWebHost(url)
		if (!host) return showFailure()
		setLink({ url, host })
		setIsVisible(true)
	}

	async function openLink(): Promise<void> {
		setIsVisible(false)
		try {
			await Linking.openURL(link.url)
		} catch {
			showFailure()
		}
	}

	return {
		requestLink,
		dialogProps: {
			isVisible,
			title: 'Leave Logline?',
			message: `This opens ${link.host}, which has its own privacy policy.`,
			confirmLabel: 'Open',
			onConfirm: openLink,
			onCancel: () => setIsVisible(false)
		}
	}
}
