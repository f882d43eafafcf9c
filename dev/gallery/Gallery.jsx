import Picture from '../../src/drawing/Picture';
import { sheets } from './sheets';

const Gallery = () =>
  Object.entries(sheets).map(([title, figures]) => (
    <section key={title} aria-label={title}>
      <h2>{title}</h2>
      <div>
        {figures.map(({ caption, frames, gradients, box, size }) => (
          <figure key={caption}>
            <div>
              {frames.map((shapes, index) => (
                <Picture
                  key={index}
                  shapes={shapes}
                  box={box}
                  size={size}
                  style={
                    gradients && {
                      backgroundImage: `linear-gradient(${gradients[index]})`,
                    }
                  }
                />
              ))}
            </div>
            <figcaption>{caption}</figcaption>
          </figure>
        ))}
      </div>
    </section>
  ));

export default Gallery;
