import { createRef } from 'react';

/** The control pressed most recently, which a dialog hands focus back to. */
export const lastPressed = createRef();
