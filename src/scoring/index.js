export {computeDayScores, getScoreBand} from './dayScores';
export {addHour, getLocalDate} from './localTime';
export {listHazardPeriods} from './notices';
