import { createLiveRideRouter } from './member/liveRide.js';
import { createLiveClassRouter } from './studio/liveClass.js';

export function createLiveRouters(dependencies) {
  return [createLiveClassRouter(dependencies), createLiveRideRouter()];
}
