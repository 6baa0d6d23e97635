export const ATTENTION_APPEARANCES = {
  overdue: { tone: 'danger', icon: 'timer-sand' },
  idle: { tone: 'warning', icon: 'sleep' },
};
