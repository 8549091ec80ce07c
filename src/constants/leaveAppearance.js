export const LEAVE_APPEARANCE = {
  annual: {icon: 'beach', tone: 'info'},
  sick: {icon: 'thermometer', tone: 'warning'},
};
