// Material Symbols (rounded, weight 400), Apache License 2.0.
import AddIcon from './add.svg'
import ArrowBackIcon from './arrow_back.svg'
import BlockIcon from './block.svg'
import BookmarkIcon from './bookmark.svg'
import BookmarkFillIcon from './bookmark-fill.svg'
import BookmarksIcon from './bookmarks.svg'
import CheckIcon from './check.svg'
import ChevronRightIcon from './chevron_right.svg'
import CloseIcon from './close.svg'
import CloudOffIcon from './cloud_off.svg'
import DeleteIcon from './delete.svg'
import DeleteForeverIcon from './delete_forever.svg'
import DiamondIcon from './diamond.svg'
import DownloadIcon from './download.svg'
import EditNoteIcon from './edit_note.svg'
import ErrorIcon from './error.svg'
import ExpandLessIcon from './keyboard_arrow_up.svg'
import ExpandMoreIcon from './keyboard_arrow_down.svg'
import HistoryIcon from './history.svg'
import InfoIcon from './info.svg'
import LayersIcon from './layers.svg'
import LockIcon from './lock.svg'
import MovieIcon from './movie.svg'
import OpenInNewIcon from './open_in_new.svg'
import PaletteIcon from './palette.svg'
import PlayArrowIcon from './play_arrow-fill.svg'
import RefreshIcon from './refresh.svg'
import SearchIcon from './search.svg'
import SearchOffIcon from './search_off.svg'
import SettingsIcon from './settings.svg'
import ShuffleIcon from './shuffle.svg'
import SortIcon from './sort.svg'
import StarIcon from './star.svg'
import StarFillIcon from './star-fill.svg'
import TuneIcon from './tune.svg'
import UploadIcon from './upload.svg'
import WandIcon from './wand_shine.svg'
import WarningIcon from './warning.svg'
import WifiOffIcon from './wifi_off.svg'

export const icons = {
	add: AddIcon,
	arrowBack: ArrowBackIcon,
	block: BlockIcon,
	bookmark: BookmarkIcon,
	bookmarkFill: BookmarkFillIcon,
	bookmarks: BookmarksIcon,
	check: CheckIcon,
	chevronRight: ChevronRightIcon,
	close: CloseIcon,
	cloudOff: CloudOffIcon,
	delete: DeleteIcon,
	deleteForever: DeleteForeverIcon,
	diamond: DiamondIcon,
	download: DownloadIcon,
	editNote: EditNoteIcon,
	error: ErrorIcon,
	expandLess: ExpandLessIcon,
	expandMore: ExpandMoreIcon,
	history: HistoryIcon,
	info: InfoIcon,
	layers: LayersIcon,
	lock: LockIcon,
	movie: MovieIcon,
	openInNew: OpenInNewIcon,
	palette: PaletteIcon,
	playArrow: PlayArrowIcon,
	refresh: RefreshIcon,
	search: SearchIcon,
	searchOff: SearchOffIcon,
	settings: SettingsIcon,
	shuffle: ShuffleIcon,
	sort: SortIcon,
	star: StarIcon,
	starFill: StarFillIcon,
	tune: TuneIcon,
	upload: UploadIcon,
	wand: WandIcon,
	warning: WarningIcon,
	wifiOff: WifiOffIcon
}

export type IconName = keyof typeof icons
