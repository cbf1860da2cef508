function createTint(light: [string, string], dark: [string, string]) {
  return {
    light: {foreground: light[0], background: light[1]},
    dark: {foreground: dark[0], background: dark[1]},
  };
}

/** The keys are stored in `Product.tint`. */
export const PRODUCT_TINTS = {
  orange: createTint(['#9A4A12', '#FFEBD9'], ['#FDBA8C', '#4D3020']),
  amber: createTint(['#8A5A0B', '#FEF0D2'], ['#F8CC85', '#4B3A1E']),
  yellow: createTint(['#7D6608', '#FDF6D3'], ['#F5DE84', '#48421F']),
  lime: createTint(['#47730E', '#ECFBD5'], ['#C5F08A', '#35481F']),
  green: createTint(['#14753C', '#DAFAE5'], ['#8AEBAE', '#1F4830']),
  cyan: createTint(['#0E6F82', '#DBF7FC'], ['#8CE0F0', '#21444C']),
  blue: createTint(['#1A5BA6', '#DCEBFD'], ['#93C2F8', '#22374F']),
  violet: createTint(['#5B21B6', '#EBDFFD'], ['#C4A5F7', '#37264F']),
  rose: createTint(['#A01A3A', '#FDDFE5'], ['#F99BB0', '#4D222D']),
  red: createTint(['#A32A19', '#FEE1DC'], ['#F9A294', '#4E2722']),
};

export type ProductTint = keyof typeof PRODUCT_TINTS;

export const PRODUCT_TINT_NAMES = Object.keys(PRODUCT_TINTS) as ProductTint[];
