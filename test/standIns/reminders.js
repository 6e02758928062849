export function standInReminders() {
  return {
    isAllowed: true,
    scheduled: null,
    calls: [],
    async requestPermission() {
      this.calls.push('requestPermission');
      return this.isAllowed;
    },
    async schedule(time, details) {
      this.calls.push('schedule');
      this.scheduled = this.isAllowed ? {time, ...details} : this.scheduled;
      return this.isAllowed ? 'scheduled' : 'refused';
    },
    async cancel() {
      this.calls.push('cancel');
      this.scheduled = null;
    },
    async openSystemSettings() {
      this.calls.push('openSystemSettings');
    },
  };
}
