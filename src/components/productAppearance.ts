import {PRODUCT_TINT_NAMES, type ProductTint} from '../theme';
import type {IconName} from './Icon';

export interface ProductAppearance {
  icon: IconName;
  tint: ProductTint;
}

/** Each icon with its default tint, and the English and Indonesian words that suggest it. */
const DISHES: [IconName, ProductTint, string][] = [
  ['rice', 'amber', 'nasi|rice|nasgor|lontong|ketupat|biryani'],
  ['noodles', 'yellow', 'mie?|\\w*mie|miehun|bihun|ifumi|kw[ei]tia[uw]|noodles?|ramen|pho|udon'],
  ['pot-steam', 'red', 'bakso|baso|soto|sop|sup|soups?|rawon|gulai|seblak|curry|kari|stew'],
  ['bowl-mix', 'orange', 'bubur|porridge|bowl|siomay|batagor|dimsum|dumplings?'],
  ['food-drumstick', 'orange', 'ayam|chicken|bebek|duck|wings?|geprek'],
  ['grill', 'rose', 'sate|satay|bakar|bbq|grill(?:ed)?|kebab'],
  ['food-steak', 'red', 'steak|beef|daging|rendang|sapi|kambing|iga|pork'],
  ['fish', 'blue', 'ikan|lele|fish|udang|shrimp|cumi|seafood|pempek|tuna'],
  ['egg-fried', 'yellow', 'telur|telor|eggs?|omelet(?:te)?|martabak'],
  ['leaf', 'green', 'sayur|salad|gado|pecel|lalapan|kangkung|capcay|veggies?|vegetables?'],
  ['cube', 'amber', 'tahu|tempe|tofu|tempeh|gorengan|bakwan'],
  ['hamburger', 'orange', '\\w*burgers?|sandwich'],
  ['pizza', 'red', 'pizza'],
  ['taco', 'yellow', 'tacos?|burrito|wrap'],
  ['pasta', 'amber', 'pasta|spaghetti|makaroni|macaroni'],
  ['food-hot-dog', 'rose', 'sosis|sausages?|hot ?dog'],
  ['french-fries', 'yellow', 'kentang|fries'],
  ['bread-slice', 'amber', 'roti|bread|toast|bagel'],
  ['food-croissant', 'orange', 'croissant|pastry|pastel|risol'],
  ['cupcake', 'rose', 'kue|\\w*cakes?|bolu|muffin|donat|donuts?|brownies?|puding|pudding'],
  ['cookie', 'violet', 'kerupuk|krupuk|keripik|cookies?|chips|crackers?|snacks?'],
  ['ice-cream', 'violet', 'es krim|ice cream|gelato|es campur'],
  ['peanut', 'amber', 'kacang|peanuts?|nuts'],
  ['corn', 'yellow', 'jagung|corn'],
  ['chili-mild', 'red', 'sambal|sambel|salsa|chill?i'],
  ['fruit-watermelon', 'green', 'buah|fruits?|rujak|semangka|melon|pisang|banana'],
  ['fruit-citrus', 'lime', '(?:es )?jeruk|jus|juice|lemon(?:ade)?|orange|lime|nutri ?sari'],
  [
    'coffee',
    'orange',
    '(?:es |iced )?(?:kopi|coffee)|latte|espresso|americano|cap+uc+ino|luwak|milo',
  ],
  ['tea', 'green', 'teh|tea|matcha|jahe|wedang'],
  ['cup', 'cyan', 'es|iced?|teh dingin|susu|milk\\w*|smoothie|minuman|drinks?|cendol'],
  ['cup-water', 'blue', 'air|water|aqua'],
  ['bottle-soda-classic', 'rose', 'soda|cola|coke|sprite|fanta'],
  ['food-takeout-box', 'violet', 'paket|combo|box|bungkus'],
  ['silverware-fork-knife', 'blue', 'meal|lunch|dinner'],
];

export const PRODUCT_ICONS = DISHES.map(([icon]) => icon);

const DISH_PATTERNS = DISHES.map(([icon, tint, words]) => ({
  icon,
  tint,
  pattern: new RegExp(`\\b(?:${words})\\b`, 'i'),
}));

/** The earliest word decides, then the longest: "Nasi Goreng Ayam" is rice, not chicken. */
function guessAppearance(name: string): ProductAppearance {
  const matches = DISH_PATTERNS.flatMap(({icon, tint, pattern}) => {
    const match = pattern.exec(name);
    return match ? [{icon, tint, index: match.index, length: match[0].length}] : [];
  });
  const [bestMatch] = matches.sort((a, b) => a.index - b.index || b.length - a.length);
  return (
    bestMatch ?? {
      icon: 'silverware-fork-knife',
      tint: PRODUCT_TINT_NAMES[name.length % PRODUCT_TINT_NAMES.length] ?? 'blue',
    }
  );
}

/** Returns the product's own icon and tint. A missing or unknown one is guessed from the name. */
export function getProductAppearance(product: {
  name: string;
  icon?: string;
  tint?: string;
}): ProductAppearance {
  const guess = guessAppearance(product.name);
  return {
    icon: PRODUCT_ICONS.find(icon => icon === product.icon) ?? guess.icon,
    tint: PRODUCT_TINT_NAMES.find(tint => tint === product.tint) ?? guess.tint,
  };
}
