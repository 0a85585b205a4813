export {ReminderRow} from './components/ReminderRow';
export {ReminderScheduler} from './components/ReminderScheduler';
export {useOpenReviewOnPress} from './logic/useOpenReviewOnPress';
