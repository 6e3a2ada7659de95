export function createFakeCalendar() {
  let dialogResult = 'saved';
  const calendar = {
    async addEvent(event) {
      calendar.lastEvent = event;
      return dialogResult;
    },

    lastEvent: null,
    /** @param {'saved' | 'cancelled' | 'unknown'} result */
    setDialogResult(result) {
      dialogResult = result;
    },
  };
  return calendar;
}
