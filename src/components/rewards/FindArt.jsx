import { View } from 'react-native';
import { contentOf } from '../../content/finds';
import Picture from '../../drawing/Picture';
import { silhouette } from '../../drawing/shapes';
import { findStill } from '../../scenery/finds';
import { NAME_BOX } from '../../scenery/microSeasons';
import Inset from './Inset';
import Lettering from './Lettering';

/** A find with nothing behind it. Given a `shade`, only its silhouette. */
const FindArt = ({ find, size, shade }) => {
  const { shapes, box } = findStill(find);
  const unit = size / box[2];
  const picture = (
    <Picture
      shapes={shade ? silhouette(shapes, shade) : shapes}
      box={box}
      size={size}
    />
  );
  return find.kind === 'microSeason' && !shade ? (
    <View aria-hidden>
      {picture}
      <Inset box={NAME_BOX} unit={unit}>
        <Lettering size={15.5 * unit} leading={1.08}>
          {[...contentOf(find).name].join('\n')}
        </Lettering>
      </Inset>
    </View>
  ) : (
    picture
  );
};

export default FindArt;
