/** Migration n takes a database from format n − 1 to format n. A released one is never edited. */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id TEXT PRIMARY KEY NOT NULL CHECK (id = 'settings'),
    currency TEXT NOT NULL,
    weekStart INTEGER NOT NULL,
    rounding TEXT NOT NULL,
    reminderHours INTEGER
  );

  CREATE TABLE jobs (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    baseRateMinor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    payFrequency TEXT NOT NULL,
    anchorDate TEXT NOT NULL,
    timezone TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    rateChanges TEXT NOT NULL,
    pastSchedules TEXT NOT NULL,
    weekStart INTEGER,
    dayStartsAt TEXT,
    overtimeBase TEXT,
    overtimeMinRateMinor INTEGER
  );

  CREATE TABLE rules (
    id TEXT PRIMARY KEY NOT NULL,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    terms TEXT NOT NULL
  );
  CREATE INDEX rulesByJob ON rules (jobId);

  CREATE TABLE shifts (
    id TEXT PRIMARY KEY NOT NULL,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    periodDate TEXT NOT NULL,
    start INTEGER NOT NULL,
    "end" INTEGER,
    breakMinutes INTEGER NOT NULL,
    breakStart INTEGER,
    noAutoBreak INTEGER NOT NULL,
    leave INTEGER NOT NULL,
    rateMinor INTEGER,
    tags TEXT NOT NULL,
    tipsMinor INTEGER NOT NULL,
    cashTipsMinor INTEGER NOT NULL,
    bonusMinor INTEGER NOT NULL,
    bonusDiscretionary INTEGER NOT NULL,
    note TEXT NOT NULL,
    source TEXT NOT NULL,
    status TEXT NOT NULL
  );
  CREATE INDEX shiftsByPeriodDate ON shifts (jobId, periodDate);
  CREATE INDEX shiftsByJobStart ON shifts (jobId, start);
  CREATE INDEX shiftsByStart ON shifts (start);

  CREATE TABLE clock (
    id TEXT PRIMARY KEY NOT NULL CHECK (id = 'clock'),
    shiftId TEXT NOT NULL REFERENCES shifts (id) ON DELETE CASCADE,
    breakStartedAt INTEGER,
    breakMs INTEGER NOT NULL,
    breakCount INTEGER NOT NULL,
    stoppedAt INTEGER
  );

  CREATE TABLE bonuses (
    id TEXT PRIMARY KEY NOT NULL,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    amountMinor INTEGER NOT NULL,
    note TEXT NOT NULL
  );
  CREATE INDEX bonusesByDate ON bonuses (jobId, date);

  CREATE TABLE periods (
    id TEXT PRIMARY KEY NOT NULL,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    terms TEXT
  );
  CREATE INDEX periodsByStart ON periods (jobId, start);

  CREATE TABLE paystubs (
    id TEXT PRIMARY KEY NOT NULL,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    periodId TEXT REFERENCES periods (id) ON DELETE SET NULL,
    payDate TEXT,
    periodStart TEXT,
    periodEnd TEXT,
    regularHours REAL,
    otHours REAL,
    totalHours REAL,
    grossMinor INTEGER,
    imageName TEXT,
    rawText TEXT NOT NULL,
    confidence TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX paystubsByJob ON paystubs (jobId, periodId);
  CREATE INDEX paystubsByPeriod ON paystubs (periodId);
  CREATE INDEX paystubsByGross ON paystubs (jobId, grossMinor);
  `,
];

export const FORMAT = MIGRATIONS.length;
