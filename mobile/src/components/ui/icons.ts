import Add from "ionicons/dist/svg/add.svg";
import AlertCircleOutline from "ionicons/dist/svg/alert-circle-outline.svg";
import AmericanFootball from "ionicons/dist/svg/american-football.svg";
import AmericanFootballOutline from "ionicons/dist/svg/american-football-outline.svg";
import ArrowUndo from "ionicons/dist/svg/arrow-undo.svg";
import BackspaceOutline from "ionicons/dist/svg/backspace-outline.svg";
import BanOutline from "ionicons/dist/svg/ban-outline.svg";
import CalendarOutline from "ionicons/dist/svg/calendar-outline.svg";
import Checkmark from "ionicons/dist/svg/checkmark.svg";
import CheckmarkCircle from "ionicons/dist/svg/checkmark-circle.svg";
import ChevronBack from "ionicons/dist/svg/chevron-back.svg";
import ChevronDown from "ionicons/dist/svg/chevron-down.svg";
import ChevronForward from "ionicons/dist/svg/chevron-forward.svg";
import ChevronUp from "ionicons/dist/svg/chevron-up.svg";
import Clipboard from "ionicons/dist/svg/clipboard.svg";
import ClipboardOutline from "ionicons/dist/svg/clipboard-outline.svg";
import Close from "ionicons/dist/svg/close.svg";
import CloudDoneOutline from "ionicons/dist/svg/cloud-done-outline.svg";
import CloudOfflineOutline from "ionicons/dist/svg/cloud-offline-outline.svg";
import CloudUploadOutline from "ionicons/dist/svg/cloud-upload-outline.svg";
import CopyOutline from "ionicons/dist/svg/copy-outline.svg";
import CreateOutline from "ionicons/dist/svg/create-outline.svg";
import DocumentTextOutline from "ionicons/dist/svg/document-text-outline.svg";
import DownloadOutline from "ionicons/dist/svg/download-outline.svg";
import EllipsisHorizontal from "ionicons/dist/svg/ellipsis-horizontal.svg";
import ExitOutline from "ionicons/dist/svg/exit-outline.svg";
import Flag from "ionicons/dist/svg/flag.svg";
import FlagOutline from "ionicons/dist/svg/flag-outline.svg";
import GitMergeOutline from "ionicons/dist/svg/git-merge-outline.svg";
import Home from "ionicons/dist/svg/home.svg";
import HomeOutline from "ionicons/dist/svg/home-outline.svg";
import InformationCircleOutline from "ionicons/dist/svg/information-circle-outline.svg";
import KeyOutline from "ionicons/dist/svg/key-outline.svg";
import KeypadOutline from "ionicons/dist/svg/keypad-outline.svg";
import LinkOutline from "ionicons/dist/svg/link-outline.svg";
import ListOutline from "ionicons/dist/svg/list-outline.svg";
import LogOutOutline from "ionicons/dist/svg/log-out-outline.svg";
import MailOpenOutline from "ionicons/dist/svg/mail-open-outline.svg";
import MailOutline from "ionicons/dist/svg/mail-outline.svg";
import NotificationsOutline from "ionicons/dist/svg/notifications-outline.svg";
import PeopleOutline from "ionicons/dist/svg/people-outline.svg";
import PersonAddOutline from "ionicons/dist/svg/person-add-outline.svg";
import PersonCircle from "ionicons/dist/svg/person-circle.svg";
import PersonCircleOutline from "ionicons/dist/svg/person-circle-outline.svg";
import PersonOutline from "ionicons/dist/svg/person-outline.svg";
import PersonRemoveOutline from "ionicons/dist/svg/person-remove-outline.svg";
import PhonePortraitOutline from "ionicons/dist/svg/phone-portrait-outline.svg";
import PodiumOutline from "ionicons/dist/svg/podium-outline.svg";
import QrCodeOutline from "ionicons/dist/svg/qr-code-outline.svg";
import RefreshOutline from "ionicons/dist/svg/refresh-outline.svg";
import RibbonOutline from "ionicons/dist/svg/ribbon-outline.svg";
import ScanOutline from "ionicons/dist/svg/scan-outline.svg";
import SearchOutline from "ionicons/dist/svg/search-outline.svg";
import SettingsOutline from "ionicons/dist/svg/settings-outline.svg";
import ShareOutline from "ionicons/dist/svg/share-outline.svg";
import ShieldOutline from "ionicons/dist/svg/shield-outline.svg";
import StatsChartOutline from "ionicons/dist/svg/stats-chart-outline.svg";
import SwapHorizontalOutline from "ionicons/dist/svg/swap-horizontal-outline.svg";
import TimeOutline from "ionicons/dist/svg/time-outline.svg";
import TrashOutline from "ionicons/dist/svg/trash-outline.svg";
import Trophy from "ionicons/dist/svg/trophy.svg";
import TrophyOutline from "ionicons/dist/svg/trophy-outline.svg";

export const ICONS = {
  account: PersonCircleOutline,
  accountFilled: PersonCircle,
  add: Add,
  addPerson: PersonAddOutline,
  admin: TrophyOutline,
  adminFilled: Trophy,
  alert: AlertCircleOutline,
  award: RibbonOutline,
  back: ChevronBack,
  backspace: BackspaceOutline,
  ban: BanOutline,
  bell: NotificationsOutline,
  calendar: CalendarOutline,
  chart: StatsChartOutline,
  check: Checkmark,
  clock: TimeOutline,
  close: Close,
  coach: ClipboardOutline,
  coachFilled: Clipboard,
  copy: CopyOutline,
  done: CheckmarkCircle,
  down: ChevronDown,
  download: DownloadOutline,
  edit: CreateOutline,
  forward: ChevronForward,
  home: HomeOutline,
  homeFilled: Home,
  info: InformationCircleOutline,
  invite: MailOpenOutline,
  join: GitMergeOutline,
  key: KeyOutline,
  keypad: KeypadOutline,
  leaders: PodiumOutline,
  leave: ExitOutline,
  link: LinkOutline,
  list: ListOutline,
  mail: MailOutline,
  more: EllipsisHorizontal,
  note: DocumentTextOutline,
  offline: CloudOfflineOutline,
  people: PeopleOutline,
  person: PersonOutline,
  phone: PhonePortraitOutline,
  player: AmericanFootballOutline,
  playerFilled: AmericanFootball,
  qr: QrCodeOutline,
  referee: FlagOutline,
  refereeFilled: Flag,
  refresh: RefreshOutline,
  removePerson: PersonRemoveOutline,
  scan: ScanOutline,
  search: SearchOutline,
  sending: CloudUploadOutline,
  settings: SettingsOutline,
  share: ShareOutline,
  signOut: LogOutOutline,
  swap: SwapHorizontalOutline,
  synced: CloudDoneOutline,
  team: ShieldOutline,
  trash: TrashOutline,
  undo: ArrowUndo,
  up: ChevronUp,
};

export type IconName = keyof typeof ICONS;
