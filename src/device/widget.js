import { nativePhone } from './nativePhone';

export const widget = {
  write: snapshot => nativePhone?.writeWidgetSnapshot(JSON.stringify(snapshot)),
};
