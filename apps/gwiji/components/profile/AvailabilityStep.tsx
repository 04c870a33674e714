import { Controller } from 'react-hook-form';
import type { ProfileFormValues } from '../../lib/profile/profileForm';
import { ScheduleEditor } from '../availability/ScheduleEditor';

export function AvailabilityStep() {
  return (
    <Controller<ProfileFormValues, 'slots'>
      name="slots"
      render={({ field }) => <ScheduleEditor slots={field.value} onChange={field.onChange} />}
    />
  );
}
