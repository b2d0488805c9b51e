export const firstRelease = [
  `CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL UNIQUE,
    score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 5),
    tags TEXT NOT NULL,
    productIds TEXT NOT NULL,
    note TEXT NOT NULL,
    foldedNote TEXT NOT NULL,
    humidityPct INTEGER,
    uvIndex REAL,
    sleepMinutes INTEGER,
    sleepPending INTEGER NOT NULL DEFAULT 0,
    filledInOn TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE INDEX entries_sleep_pending ON entries (sleepPending, date)`,
  `CREATE INDEX entries_updated ON entries (updatedAt)`,
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    angle TEXT NOT NULL,
    filePath TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt TEXT NOT NULL
  )`,
  `CREATE UNIQUE INDEX photos_entry_angle ON photos (entryId, angle)`,
  `CREATE TABLE drafts (date TEXT PRIMARY KEY NOT NULL, form TEXT NOT NULL)`,
  `CREATE TABLE products (
    id TEXT PRIMARY KEY NOT NULL,
    seriesId TEXT NOT NULL,
    name TEXT NOT NULL,
    brand TEXT,
    barcode TEXT,
    category TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT,
    openedDate TEXT,
    paoMonths INTEGER,
    createdAt TEXT NOT NULL,
    deletedAt TEXT
  )`,
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    times TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    notificationIds TEXT NOT NULL
  )`,
  `CREATE TABLE periods (id TEXT PRIMARY KEY NOT NULL, startDate TEXT NOT NULL UNIQUE, endDate TEXT)`,
  `CREATE TABLE reports (
    id TEXT PRIMARY KEY NOT NULL,
    fromDate TEXT NOT NULL,
    toDate TEXT NOT NULL,
    kind TEXT NOT NULL,
    summaryText TEXT NOT NULL,
    sources TEXT NOT NULL,
    pdfPath TEXT,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE disclosures (
    id TEXT PRIMARY KEY NOT NULL,
    sentAt TEXT NOT NULL,
    feature TEXT NOT NULL,
    content TEXT NOT NULL
  )`,
  `CREATE INDEX disclosures_sent ON disclosures (sentAt)`,
  `CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)`,
  `CREATE TABLE looseFiles (name TEXT PRIMARY KEY NOT NULL)`,
  `CREATE TRIGGER photo_deleted AFTER DELETE ON photos
    BEGIN INSERT INTO looseFiles VALUES (old.filePath) ON CONFLICT DO NOTHING; END`,
  `CREATE TRIGGER photo_replaced AFTER UPDATE OF filePath ON photos
    BEGIN INSERT INTO looseFiles VALUES (old.filePath) ON CONFLICT DO NOTHING; END`,
  `CREATE TRIGGER report_deleted AFTER DELETE ON reports WHEN old.pdfPath IS NOT NULL
    BEGIN INSERT INTO looseFiles VALUES (old.pdfPath) ON CONFLICT DO NOTHING; END`,
  `CREATE TRIGGER report_pdf_replaced AFTER UPDATE OF pdfPath ON reports WHEN old.pdfPath IS NOT NULL
    BEGIN INSERT INTO looseFiles VALUES (old.pdfPath) ON CONFLICT DO NOTHING; END`,
];
