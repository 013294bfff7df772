html,
body,
#root {
	height: 100%;
	margin: 0;
}

body {
	overflow: hidden;
	color-scheme: light dark;
}

#root {
	display: flex;
	flex-direction: column;
}

/* Phones draw neither scrollbar gutters nor a focus outline around text fields. */
* {
	scrollbar-width: none;
}

input:focus,
textarea:focus {
	outline: none;
}

#root:has(> .phone-frame) {
	align-items: center;
	justify-content: center;
	background: light-dark(#d9dfe5, #101113);
}

.phone-frame {
	width: 390px;
	height: min(844px, 100vh - 48px);
	border: 10px solid #000;
	border-radius: 52px;
	box-shadow: 0 0 0 2px #3a3d42;
}

/* react-native-safe-area-context measures the padding of an element that uses these env() values. */
body > [style*='safe-area-inset-top'] {
	padding-top: var(--inset-top, env(safe-area-inset-top)) !important;
	padding-bottom: var(--inset-bottom, env(safe-area-inset-bottom)) !important;
}

/* A covered screen keeps its layout, as on a phone. Without one, FlashList loses its scroll offset. */
#root [aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}
