import {TestPhone} from '../../../dev/testing/testPhone';
import {createPaceGoal} from '../../domain/coaching/paceGoal';

test('a runner on target who stops at three traffic lights hears only the split', async () => {
  const phone = await TestPhone.createPaired();
  const runner = phone.startRunner({paceSPerKm: 330});
  await phone.startRun({type: 'outdoor', goal: createPaceGoal(330)});

  for (const stopS of [15, 40, 60]) {
    const segments = [
      [90, 330],
      [3, 400],
      [3, 600],
      [stopS, null],
      [2, 550],
      [2, 400],
      [45, 330],
    ];
    for (const [durationS, paceSPerKm] of segments) {
      runner.updateControls({paceSPerKm});
      await phone.advanceSeconds(durationS);
    }
  }

  expect(phone.listSpokenCodes()).toEqual(['split']);
});
