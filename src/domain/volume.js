export const ML_PER_VOLUME_UNIT = { ml: 1, cl: 10, fl_oz: 29.5735, pint: 568 };
export const VOLUME_UNITS = Object.keys(ML_PER_VOLUME_UNIT);

export function convertToMl(volume, volumeUnit) {
  return volume * ML_PER_VOLUME_UNIT[volumeUnit];
}

export function convertFromMl(volumeMl, volumeUnit) {
  return volumeMl / ML_PER_VOLUME_UNIT[volumeUnit];
}

export function getDefaultVolumeUnit(unitStandard) {
  return unitStandard === 'std_us' ? 'fl_oz' : 'ml';
}
