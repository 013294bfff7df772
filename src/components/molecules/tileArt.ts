import type { ComponentType } from 'react'
import type { SvgProps } from 'react-native-svg'

import type { Genre, Mood } from '@/api/taxonomy'
import AccountBalanceIcon from '@/assets/icons/tiles/account_balance-fill.svg'
import AnimationIcon from '@/assets/icons/tiles/animation-fill.svg'
import BoltIcon from '@/assets/icons/tiles/bolt-fill.svg'
import CastleIcon from '@/assets/icons/tiles/castle-fill.svg'
import ChessKnightIcon from '@/assets/icons/tiles/chess_knight-fill.svg'
import CoffeeIcon from '@/assets/icons/tiles/coffee-fill.svg'
import ComedyMaskIcon from '@/assets/icons/tiles/comedy_mask-fill.svg'
import CycloneIcon from '@/assets/icons/tiles/cyclone-fill.svg'
import DarkModeIcon from '@/assets/icons/tiles/dark_mode-fill.svg'
import ExploreIcon from '@/assets/icons/tiles/explore-fill.svg'
import ExplosionIcon from '@/assets/icons/tiles/explosion-fill.svg'
import FamilyRestroomIcon from '@/assets/icons/tiles/family_restroom-fill.svg'
import FavoriteIcon from '@/assets/icons/tiles/favorite-fill.svg'
import HeartBrokenIcon from '@/assets/icons/tiles/heart_broken-fill.svg'
import LandscapeIcon from '@/assets/icons/tiles/landscape-fill.svg'
import LiveTvIcon from '@/assets/icons/tiles/live_tv-fill.svg'
import LocalFireDepartmentIcon from '@/assets/icons/tiles/local_fire_department-fill.svg'
import LocalPoliceIcon from '@/assets/icons/tiles/local_police-fill.svg'
import MicIcon from '@/assets/icons/tiles/mic-fill.svg'
import MilitaryTechIcon from '@/assets/icons/tiles/military_tech-fill.svg'
import MusicNoteIcon from '@/assets/icons/tiles/music_note-fill.svg'
import MysteryIcon from '@/assets/icons/tiles/mystery-fill.svg'
import NewspaperIcon from '@/assets/icons/tiles/newspaper-fill.svg'
import RadioIcon from '@/assets/icons/tiles/radio-fill.svg'
import RocketLaunchIcon from '@/assets/icons/tiles/rocket_launch-fill.svg'
import SentimentVerySatisfiedIcon from '@/assets/icons/tiles/sentiment_very_satisfied-fill.svg'
import SkullIcon from '@/assets/icons/tiles/skull-fill.svg'
import SportsSoccerIcon from '@/assets/icons/tiles/sports_soccer-fill.svg'
import SunnyIcon from '@/assets/icons/tiles/sunny-fill.svg'
import TheaterComedyIcon from '@/assets/icons/tiles/theater_comedy-fill.svg'
import ToysIcon from '@/assets/icons/tiles/toys-fill.svg'
import VideocamIcon from '@/assets/icons/tiles/videocam-fill.svg'
import VisibilityIcon from '@/assets/icons/tiles/visibility-fill.svg'
import WaterDropIcon from '@/assets/icons/tiles/water_drop-fill.svg'
import { tileGradients } from '@/theme/tileGradients'

export interface TileArt {
	Glyph: ComponentType<SvgProps>
	colors: string[]
}

export const MOOD_ART: Record<Mood, TileArt> = {
	cozy: { Glyph: CoffeeIcon, colors: tileGradients.orange },
	tense: { Glyph: BoltIcon, colors: tileGradients.red },
	'mind-bending': { Glyph: CycloneIcon, colors: tileGradients.violet },
	'feel-good': { Glyph: SunnyIcon, colors: tileGradients.amber },
	romantic: { Glyph: FavoriteIcon, colors: tileGradients.pink },
	funny: { Glyph: SentimentVerySatisfiedIcon, colors: tileGradients.green },
	scary: { Glyph: SkullIcon, colors: tileGradients.slate },
	tearjerker: { Glyph: WaterDropIcon, colors: tileGradients.blue },
	epic: { Glyph: LandscapeIcon, colors: tileGradients.bronze },
	dark: { Glyph: DarkModeIcon, colors: tileGradients.indigo },
	inspiring: { Glyph: LocalFireDepartmentIcon, colors: tileGradients.flame },
	nostalgic: { Glyph: RadioIcon, colors: tileGradients.teal }
}

export const GENRE_ART: Record<Genre, TileArt> = {
	Action: { Glyph: ExplosionIcon, colors: tileGradients.flame },
	Adventure: { Glyph: ExploreIcon, colors: tileGradients.green },
	Animation: { Glyph: AnimationIcon, colors: tileGradients.violet },
	Comedy: { Glyph: ComedyMaskIcon, colors: tileGradients.amber },
	Crime: { Glyph: LocalPoliceIcon, colors: tileGradients.slate },
	Documentary: { Glyph: VideocamIcon, colors: tileGradients.teal },
	Drama: { Glyph: TheaterComedyIcon, colors: tileGradients.blue },
	Family: { Glyph: FamilyRestroomIcon, colors: tileGradients.orange },
	Fantasy: { Glyph: CastleIcon, colors: tileGradients.violet },
	History: { Glyph: AccountBalanceIcon, colors: tileGradients.bronze },
	Horror: { Glyph: SkullIcon, colors: tileGradients.red },
	Kids: { Glyph: ToysIcon, colors: tileGradients.green },
	Music: { Glyph: MusicNoteIcon, colors: tileGradients.pink },
	Mystery: { Glyph: MysteryIcon, colors: tileGradients.indigo },
	News: { Glyph: NewspaperIcon, colors: tileGradients.slate },
	Reality: { Glyph: LiveTvIcon, colors: tileGradients.amber },
	Romance: { Glyph: FavoriteIcon, colors: tileGradients.pink },
	'Science Fiction': { Glyph: RocketLaunchIcon, colors: tileGradients.teal },
	Soap: { Glyph: HeartBrokenIcon, colors: tileGradients.violet },
	Sport: { Glyph: SportsSoccerIcon, colors: tileGradients.green },
	Talk: { Glyph: MicIcon, colors: tileGradients.blue },
	Thriller: { Glyph: VisibilityIcon, colors: tileGradients.red },
	War: { Glyph: MilitaryTechIcon, colors: tileGradients.bronze },
	Western: { Glyph: ChessKnightIcon, colors: tileGradients.orange }
}
