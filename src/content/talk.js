import topicRows from './data/talk.json';

/** めぶまる's lines, each group with `when` it may be said. */
export const topics = topicRows;
