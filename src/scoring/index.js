export {computeDayScores, getScoreBand} from './dayScores';
export {getLocalDate} from './localTime';
