import once from 'lodash-es/once';

const MIN_STRONG_SCORE = 3;
// The estimator's time grows quickly with the length, and a prefix can only score lower.
const MAX_ESTIMATED_LENGTH = 32;

const loadEstimator = once(async () => {
  const { zxcvbn, zxcvbnOptions } = await import('@zxcvbn-ts/core');
  const { adjacencyGraphs, dictionary } = await import(
    '@zxcvbn-ts/language-common'
  );
  zxcvbnOptions.setOptions({
    graphs: adjacencyGraphs,
    dictionary,
    l33tMaxSubstitutions: 8,
  });
  return zxcvbn;
});

export async function isWeakPassword(password: string): Promise<boolean> {
  const estimateStrength = await loadEstimator();
  return (
    estimateStrength(password.slice(0, MAX_ESTIMATED_LENGTH)).score <
    MIN_STRONG_SCORE
  );
}
