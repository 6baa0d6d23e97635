export const locale = {
  read() {
    const browserLocale = new Intl.Locale(navigator.language);
    const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      languageCode: browserLocale.language,
      timeZone,
      uses24HourClock: !hour12,
      firstWeekday: browserLocale.getWeekInfo().firstDay % 7,
    };
  },
};
