import { useMutation } from '@tanstack/react-query';

import { bookClass, cancelBooking, checkIn, pickBike, setWaitlistDeadline } from '../api/bookings';
import { useDependencies } from '../context/DependenciesContext';
import { invalidateClasses, storeBooking } from './classCache';

function useBookingMutation(sendRequest) {
  const { apiClient, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSuccess: (booking) => storeBooking(queryClient, booking),
    // A refusal also means that the cached class is out of date.
    onSettled: () => invalidateClasses(queryClient),
  });
}

/** Variables: `{ classId }`. */
export const useBookClass = () => useBookingMutation(bookClass);

/** Variables: `{ bookingId }`. */
export const useCancelBooking = () => useBookingMutation(cancelBooking);

/** Variables: `{ bookingId }`. */
export const useCheckIn = () => useBookingMutation(checkIn);

/** Variables: `{ bookingId, bikeNumber }`. */
export const usePickBike = () => useBookingMutation(pickBike);

/** Variables: `{ bookingId, waitlistExpiresAt }`. */
export const useSetWaitlistDeadline = () => useBookingMutation(setWaitlistDeadline);
