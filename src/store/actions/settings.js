import { toggled } from '../../utils/lists';

export const settingsActions = ({ get, amend }) => ({
  acknowledgeSafety: () => amend('settings', { safetyAcknowledged: true }),

  switchHaptics: hapticsOn => amend('settings', { hapticsOn }),

  switchVoice: voiceOn => amend('settings', { voiceOn }),

  toggleRested: move =>
    amend('settings', {
      restedMoves: toggled(get().records.settings.restedMoves, move),
    }),
});
