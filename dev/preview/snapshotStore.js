// Keeps the fake file system's snapshot across reloads. IndexedDB holds a base
// snapshot, which can exceed localStorage's quota. A reload aborts IndexedDB
// writes, so later changes go to a journal in localStorage, synchronously.
const DATABASE_NAME = 'sijil-preview';
const STORE_NAME = 'snapshots';
const BASE_KEY = 'base';
const JOURNAL_KEY = 'sijil-preview-journal';
const EMPTY_SNAPSHOT = {files: {}, directories: {}};

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase() {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForRequest(request);
}

function readBase(database) {
  const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
  return waitForRequest(store.get(BASE_KEY));
}

function writeBase(database, snapshot) {
  const transaction = database.transaction(STORE_NAME, 'readwrite');
  transaction.objectStore(STORE_NAME).put(snapshot, BASE_KEY);
  return new Promise((resolve, reject) => {
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error);
  });
}

function mapFiles(snapshot, mapFile) {
  const entries = Object.entries(snapshot.files).map(([path, file]) => [
    path,
    mapFile(file, path),
  ]);
  return {...snapshot, files: Object.fromEntries(entries)};
}

/** A journal is a snapshot with `null` for each file that equals the base's. */
function createJournal(base, snapshot) {
  return mapFiles(snapshot, (file, path) =>
    file.base64 === base.files[path]?.base64 ? null : file,
  );
}

function applyJournal(base, journal) {
  return mapFiles(journal, (file, path) => file ?? base.files[path]);
}

export async function openSnapshotStore() {
  const database = await openDatabase();
  let base = (await readBase(database)) ?? EMPTY_SNAPSHOT;
  let latestSnapshot = base;
  let isCompacting = false;
  let isClosed = false;

  async function moveToBase(snapshot) {
    await writeBase(database, snapshot);
    base = snapshot;
    localStorage.removeItem(JOURNAL_KEY);
  }

  function saveSnapshot(snapshot) {
    latestSnapshot = snapshot;
    if (isClosed || isCompacting) {
      return;
    }
    try {
      const journal = createJournal(base, snapshot);
      localStorage.setItem(JOURNAL_KEY, JSON.stringify(journal));
    } catch {
      // The journal exceeds the quota.
      isCompacting = true;
      moveToBase(snapshot).then(() => {
        isCompacting = false;
        saveSnapshot(latestSnapshot);
      });
    }
  }

  /** Sets the next launch's snapshot, and ignores the running app's saves. */
  function replaceSnapshot(snapshot = EMPTY_SNAPSHOT) {
    isClosed = true;
    return moveToBase(snapshot);
  }

  const storedJournal = JSON.parse(localStorage.getItem(JOURNAL_KEY));
  if (storedJournal) {
    await moveToBase(applyJournal(base, storedJournal));
  }
  return {initialSnapshot: base, saveSnapshot, replaceSnapshot};
}
