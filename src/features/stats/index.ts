export {DailyTasks} from './components/DailyTasks';
export {StatsHeaderActions} from './components/StatsHeaderActions';
export {StatsScreen} from './screens/StatsScreen';
