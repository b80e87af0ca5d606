import {
  buildCheckInWrite,
  buildSupplementLogWrite,
  syncSupplementLogs,
} from '../support/trackingBuilders.ts';

export async function fetchTrends(user) {
  return (await user.get('/trends')).body;
}

export async function fetchItem(user, title) {
  return (await fetchTrends(user)).items.find(item => item.title === title);
}

/** Each function moves the server's clock to noon UTC on `date`. */
export function createDiaryWriter({ clock }) {
  function setDate(date) {
    clock.setTime(`${date}T12:00:00Z`);
  }
  return {
    setDate,
    saveCheckIn(user, date, scores = {}) {
      setDate(date);
      return user.post('/checkins', buildCheckInWrite({ date, ...scores }));
    },
    logDose(user, date, entryId) {
      setDate(date);
      return syncSupplementLogs(
        user,
        buildSupplementLogWrite(entryId, { date }),
      );
    },
  };
}
