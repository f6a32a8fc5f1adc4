export { ActionSheet, type SheetAction } from './ActionSheet';
export { ActionTile } from './ActionTile';
export { Avatar, type AvatarUser } from './Avatar';
export { AvatarStack } from './AvatarStack';
export { Badge } from './Badge';
export { Button } from './Button';
export { Card } from './Card';
export { CardSkeleton } from './CardSkeleton';
export { CheckList } from './CheckList';
export { Chip } from './Chip';
export { ChipMultiSelect, type ChipMultiSelectProps } from './ChipMultiSelect';
export { ChipRow } from './ChipRow';
export { ChipSelect, type ChipSelectProps } from './ChipSelect';
export { Column } from './Column';
export { ConfirmSheet } from './ConfirmSheet';
export { CountBadge } from './CountBadge';
export { DateField } from './DateField';
export { DetailScreen } from './DetailScreen';
export { DetailSkeleton } from './DetailSkeleton';
export { DiscardSheet } from './DiscardSheet';
export { Divider } from './Divider';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { FactRow } from './FactRow';
export { Field } from './Field';
export { FieldButton } from './FieldButton';
export { FieldError } from './FieldError';
export {
  FormChipSelect,
  FormDateField,
  FormMoneyField,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
} from './formFields';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { ListRow } from './ListRow';
export { MoneyField } from './MoneyField';
export { MonthCalendar } from './MonthCalendar';
export { Notice } from './Notice';
export { OfflineBanner } from './OfflineBanner';
export { Overline } from './Overline';
export { PagedList } from './PagedList';
export { Pressable } from './Pressable';
export { ProgressBar } from './ProgressBar';
export { QueryBoundary } from './QueryBoundary';
export { QueryScreen } from './QueryScreen';
export { RemoteImage } from './RemoteImage';
export { Row } from './Row';
export { RowGroup } from './RowGroup';
export { ScreenIntro } from './ScreenIntro';
export { SectionHeading } from './SectionHeading';
export { SegmentedControl } from './SegmentedControl';
export { Sheet, type SheetControlProps } from './Sheet';
export { Skeleton } from './Skeleton';
export { SliderField } from './SliderField';
export { StepProgress } from './StepProgress';
export { SwitchRow } from './SwitchRow';
export { TabBar } from './TabBar';
export { TabScreen } from './TabScreen';
export { Text } from './Text';
export { TextField } from './TextField';
export { TimeField } from './TimeField';
export { ToastHost } from './ToastHost';
export { hideToast, showToast } from './toastStore';
