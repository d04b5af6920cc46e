import parameters from '../generated/scoringParameters.json';
import {isBelow} from './arithmetic';

const {gear} = parameters;

function selectJacket(meanTempC) {
  if (isBelow(meanTempC, gear.textileMinC)) {
    return 'thermal';
  }
  return isBelow(meanTempC, gear.meshMinC) ? 'textile' : 'mesh';
}

/** Returns the GearAdvice for the weather of a window. */
export function selectGear({meanTempC, meanCloudPct, maxGustKph, maxChanceRain}) {
  const jacket = selectJacket(meanTempC);
  const baseLayerCount = jacket === 'thermal' ? gear.thermalLayerCount : 0;
  const gustLayerCount = maxGustKph > gear.extraLayerAboveGustKph ? 1 : 0;
  const layers = Math.min(baseLayerCount + gustLayerCount, gear.maxLayerCount);

  const visor = isBelow(meanCloudPct, gear.darkVisorBelowCloudPct) ? 'darkVisor' : 'clearVisor';
  const accessories = [visor];
  if (maxChanceRain >= gear.rainSuitMinChancePct) {
    accessories.push('rainSuit');
  }
  if (isBelow(meanTempC, gear.warmersBelowC)) {
    accessories.push('neckWarmer', 'heatedGrips');
  }
  return {jacket, layers, accessories};
}
