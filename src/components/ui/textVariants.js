import { typeScale } from '../../constants/tokens';
import { useWindow } from '../../context/display';

export const VARIANTS = {
  title: { size: 'title', classes: 'font-maru-bold text-title' },
  cue: { size: 'cue', classes: 'font-maru-bold text-cue' },
  heading: { size: 'lead', classes: 'font-maru-bold text-lead' },
  strong: { size: 'body', classes: 'font-maru-bold text-body' },
  body: { size: 'body', classes: 'font-maru text-body' },
  label: { size: 'caption', classes: 'font-maru-bold text-caption' },
  caption: { size: 'caption', classes: 'font-maru text-caption' },
  tiny: { size: 'tiny', classes: 'font-maru text-tiny' },
};

const pointsOf = variant => typeScale[VARIANTS[variant].size][0];

/**
 * For text with little room to grow. As the user's size rises it steps down
 * through the `smaller` variants, but never below the size that `usual` began at.
 */
export const useCompactVariant = (usual, ...smaller) => {
  const { fontScale } = useWindow();
  return (
    smaller.findLast(
      variant => pointsOf(variant) * fontScale >= pointsOf(usual),
    ) ?? usual
  );
};
