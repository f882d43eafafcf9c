import { G as WebGroup } from 'react-native-svg';

export * from 'react-native-svg';
export { default } from 'react-native-svg';

/** Takes an animated `matrix`, as the native group does. */
export class G extends WebGroup {
  prepareProps({ matrix, ...props }) {
    return super.prepareProps(matrix ? { ...props, transform: matrix } : props);
  }
}
