import createCalendar from 'ical-generator';
import {saveBlob} from './saveBlob';

export const calendar = {
  /** The event's UID is its `id`, so importing the file twice updates one event. */
  async addEvent({id, title, location, startsAt, endsAt}) {
    const file = createCalendar({
      prodId: {company: 'Curashift', product: 'Curashift'},
      events: [
        {
          id,
          summary: title,
          location,
          start: new Date(startsAt),
          end: new Date(endsAt),
        },
      ],
    });
    saveBlob(
      new Blob([file.toString()], {type: 'text/calendar'}),
      'service.ics',
    );
    return 'downloaded';
  },
};
