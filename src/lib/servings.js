const METRIC_SIZES_ML = [25, 50, 125, 175, 250, 330, 500, 568];

/** Common serving sizes in ml, by unit standard. */
export const DRINK_SIZES_ML = {
  uk: METRIC_SIZES_ML,
  grams: METRIC_SIZES_ML,
  std_us: [44, 89, 148, 237, 355, 473, 591, 710],
  std_au: [30, 60, 100, 150, 285, 375, 425, 570],
};

export function getWaterSizesMl(volumeUnit) {
  return volumeUnit === 'fl_oz' ? [237, 355, 473, 710] : [250, 330, 500, 750];
}

export const FOOD_NAMES = ['Snack', 'Meal', 'Dessert'];
export const TRANSPORT_NAMES = ['Taxi', 'Bus', 'Train', 'Walk', 'Lift'];
