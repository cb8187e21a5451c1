// Layouts in the manner of trackers and time clocks. The data is invented, and the answers are model-labelled.

import { readText } from "./support/readText";

const LAYOUTS = {
  "dates apart from times, and a duration in two forms": [
    `Project,Client,Description,Task,User,Group,Email,Tags,Billable,Start Date,Start Time,End Date,End Time,Duration (h),Duration (decimal),Billable Rate (USD),Billable Amount (USD)
     Floor,Shop,,,Kim Lee,,k@example.com,,Yes,03/03/2026,10:00:00 PM,03/04/2026,06:15:30 AM,08:15:30,8.26,20.00,165.17
     Floor,Shop,Stock,,Kim Lee,,k@example.com,,Yes,03/02/2026,09:00:45 AM,03/02/2026,05:00:10 PM,07:59:25,7.99,20.00,159.81`,
    ["03-03 22:00–06:15", "03-02 09:00–17:00"],
  ],
  "paid and unpaid breaks, with a second break on a row of its own": [
    `Corner Cafe,,,
     Payroll Period,03/02/2026 To 03/15/2026,,

     Name,Clock in date,Clock in time,Clock out date,Clock out time,Break start,Break end,Break length,Break type,Payroll ID,Role,Wage rate,Scheduled hours,Actual vs. scheduled,Total paid hours,Regular hours,Unpaid breaks,OT hours,Estimated wages,Cash tips,Credit tips,No show reason,Employee Note
     Kim Lee,March 2 2026,9:00am,March 2 2026,5:30pm,10:30am,10:40am,10 min,10 min - Paid,7,Barista,$20.00,8.00,0.00,8.00,8.00,0.50,0.00,$160.00,$5.00,$20.25,,
     ,,,,,1:00pm,1:30pm,30 min,30 min - Unpaid,,,,,,,,,,,,,,
     Kim Lee,March 3 2026,9:00am,March 3 2026,1:00pm,11:00am,11:10am,10 min,10 min - Paid,7,Barista,$20.00,4.00,0.00,4.00,4.00,0.00,0.00,$80.00,$0.00,$0.00,,
     -,-,-,-,-,-,-,-,-,-,-,-,-,-,-,-,-,-,-,-,-,-,-
     Totals for Kim Lee,,,,,,,,,,,,12.00,0.00,12.00,12.00,0.50,0.00,$240.00,$5.00,$20.25,,`,
    ["03-02 09:00–17:30 b30 t2525", "03-03 09:00–13:00"],
  ],
  "regular and overtime hours, and a total that is money": [
    `First Name,Last Name,Employee ID,Date,Start Time,End Time,Unpaid Breaks,Regular,Hourly Rate,OT,Double OT,Paid Total,Schedule,Position,Manager Note
     Kim,Lee,4,3/13/2026,8:00 am,7:00 pm,0.5,8,20,2.5,0,235,Main,Cook,
     Kim,Lee,4,3/14/2026,4:00 pm,12:00 am,0.75,7.25,20,0,0,145,Main,Cook,`,
    ["03-13 08:00–19:00 b30", "03-14 16:00–00:00 b45"],
  ],
  "zone names after the times": [
    `Employee number,First name,Last name,Job title,Clockin date,Clockin time,Clockout date,Clockout time,Unpaid break hours,Total paid hours,Regular hours,Overtime hours,Hourly wage,Total labor cost,Transaction tips,Declared cash tips
     1,Kim,Lee,Server,3/6/26,5:02:11 PM CST,3/7/26,12:32:40 AM CST,0.50,7.01,7.01,0,$12.00,$84.10,$88.00,$12.00
     Total,,,,,,,,0.50,7.01,7.01,0,,$84.10,$88.00,$12.00`,
    ["03-06 17:02–00:32 b30 t10000"],
  ],
  "breaks and leave as job codes": [
    `username,payroll_id,fname,lname,number,group,local_date,local_day,local_start_time,local_end_time,tz,hours,jobcode_1,location,notes,approved_status
     kl,,Kim,Lee,0,,2026-03-02,Mon,2026-03-02 08:00:00,2026-03-02 12:00:00,-6,4.00,Site A,,,approved
     kl,,Kim,Lee,0,,2026-03-02,Mon,2026-03-02 12:00:00,2026-03-02 12:30:00,-6,0.50,Lunch Break,,,approved
     kl,,Kim,Lee,0,,2026-03-02,Mon,2026-03-02 12:30:00,2026-03-02 16:30:00,-6,4.00,Site A,,,unapproved
     kl,,Kim,Lee,0,,2026-03-03,Tue,,,-6,8.00,Sick,,,approved`,
    ["03-02 08:00–12:00", "03-02 12:30–16:30"],
  ],
  "a timecard with no year and running totals": [
    `Timecard,3/01/2026 - 3/14/2026
     Date,Schedule,Pay Code,Amount,In,Transfer,Out,In,Transfer,Out,Shift,Daily,Period
     Mon 3/02,7:00AM-3:30PM,,,6:58AM,,11:30AM,12:00PM,,3:32PM,8:04,8:04,8:04
     Tue 3/03,,PTO,8:00,,,,,,,,8:00,16:04
     Wed 3/04,11:00PM-7:00AM,,,11:00PM,,3:00AM,3:30AM,,7:00AM,7:30,7:30,23:34`,
    ["03-02 06:58–11:30", "03-02 12:00–15:32", "03-04 23:00–03:00", "03-05 03:30–07:00"],
  ],
  "in and out in one cell, and the date only on a day's first row": [
    `Day,Date,In - Out,Pay Code,Hours,Daily Totals
     Mon,03/16/2026,08:00 AM - 12:00 PM,,4.00,
     ,,12:45 PM - 05:00 PM,,4.25,8.25`,
    ["03-16 08:00–12:00", "03-16 12:45–17:00"],
  ],
  "a period's totals on its first row": [
    `First name,Last name,Type,Start Date,In,Start - location,End Date,Out,End - location,Employee notes,Shift hours,Daily total hours,Weekly total hours,Total paid hours
     Kim,Lee,Cleaning,03/18/2026 Wed,02:00 PM,1 High St,03/18/2026 Wed,06:00 PM,1 High St,,04:00,04:00,15:00,15:00
     Kim,Lee,Cleaning,03/17/2026 Tue,01:00 PM,,03/17/2026 Tue,08:00 PM,,,07:00,11:00,,
     Kim,Lee,Cleaning,03/17/2026 Tue,08:00 AM,,03/17/2026 Tue,12:00 PM,,,04:00,,,`,
    ["03-18 14:00–18:00", "03-17 13:00–20:00", "03-17 08:00–12:00"],
  ],
  "a duration in seconds, and a rate that is the amount": [
    `Date,From,To,Duration,Rate,Internal rate,User,Name,Customer,Project,Activity,Description,Exported,Billable,Tags,Hourly rate,Fixed rate,Type
     2026-03-02,09:00,17:30,28800,160,160,kim,Kim Lee,Shop,Floor,Till,,0,1,,20,,timesheet
     2026-03-03,22:00,02:00,14400,80,80,kim,Kim Lee,Shop,Floor,Till,,0,1,,20,,timesheet`,
    ["03-02 09:00–17:30 b30", "03-03 22:00–02:00"],
  ],
  "lengths with units, where minutes have seconds": [
    `Date;Start time;End time;Duration;rel. Duration;Project;Breaks;Breaks Description;Salary
     14.03.2026;08:00;16:30;8:30 h;8:12 h;Depot;18:25 min;Lunch;164,00
     15.03.2026;08:00;17:00;9:00 h;7:55 h;Depot;1:05 h;;158,33
     16.03.2026;08:00;12:00;4:00 h;4:00 h;Depot;0:00 min;;80,00`,
    ["03-14 08:00–16:30 b18", "03-15 08:00–17:00 b65", "03-16 08:00–12:00"],
  ],
  "a summary table below the entries": [
    `Activity type,Duration,From,To,Comment
     Work,08:05,2026-03-02 09:00,2026-03-02 17:05,
     Break,00:30,2026-03-02 12:00,2026-03-02 12:30,
     Work,03:00,2026-03-03 23:00,2026-03-04 02:00,late

     Activity type,Duration,Percent
     Work,11:05,100`,
    ["03-02 09:00–17:05 b30", "03-03 23:00–02:00"],
  ],
  "a rota with named shifts and whole days off": [
    `Date,Shift,Start,End,Break,Duration,Note
     "Mon, Mar 2, 2026",Early,06:00,14:00,30m,7h 30m,
     "Tue, Mar 3, 2026",Night,22:00,06:00,1h,7h,
     "Wed, Mar 4, 2026",Vacation,09:00,17:00,,8h,
     "Thu, Mar 5, 2026",Off,,,,,
     "Fri, Mar 6, 2026",Long,08:00,08:00,1h,23h,`,
    ["03-02 06:00–14:00 b30", "03-03 22:00–06:00 b60", "03-06 08:00–08:00 +1d b60"],
  ],
  "the schedule beside the punches": [
    `,Scheduled,,Actual,,Break,
     Date,Start,End,Start,End,Start,End
     2026-03-02,09:00,17:00,08:56,17:10,12:00,12:25`,
    ["03-02 08:56–17:10 b25"],
  ],
  "one row for each punch, newest first": [
    `Date,Time,Punch Type
     03/17/2026,6:00 AM,Clock Out
     03/17/2026,2:30 AM,Meal End
     03/17/2026,2:00 AM,Meal Start
     03/16/2026,10:00 PM,Clock In`,
    ["03-16 22:00–06:00 b30"],
  ],
  "instants in UTC, with names run together": [
    `id,clockIn,clockOut,unpaidBreakMinutes,tipAmount
     1,2026-03-02T15:00:00.000Z,2026-03-02T23:00:00.000Z,20,4.5`,
    ["03-02 09:00–17:00 b20 t450"],
  ],
  "a start and a length": [
    `Started,Duration,Note
     2026-03-02 09:00,7:45,`,
    ["03-02 09:00–16:45"],
  ],
  "hours rounded either way, with no break column": [
    `Date,In,Out,Hours
     2026-03-02,08:53,17:00,8
     2026-03-03,09:05,17:00,8
     2026-03-04,09:00,17:30,8`,
    ["03-02 08:53–17:00", "03-03 09:05–17:00", "03-04 09:00–17:30 b30"],
  ],
  "breaks described in words, and a holiday with no regular hours": [
    `Employee ID,Date,First,Last,In Time,Out Time,Late in,Role,Wage,Breaks,Regular hours,OT hours,Holiday hours
     4,2026-05-24,Kim,Lee,9:05am,5:05pm,0:05,Cook,20,Unpaid Break - 30 min (12:00pm - 12:30pm); Paid Break - 10 min,7.5,0,0
     4,2026-05-25,Kim,Lee,9:00am,1:00pm,0:00,Cook,20,,0,0,4`,
    ["05-24 09:05–17:05 b30", "05-25 09:00–13:00"],
  ],
  "a count of breaks beside their length": [
    `Start,End,Breaks,Break duration
     20260302T150000Z,20260302T230000Z,2,00:40:00`,
    ["03-02 09:00–17:00 b40"],
  ],
  "a short entry's duration in minutes and seconds": [
    `Date,From,To,Duration
     2026-03-02,09:00,17:00,8:00 h
     2026-03-03,09:00,09:23,23:10 min`,
    ["03-02 09:00–17:00", "03-03 09:00–09:23"],
  ],
  "a deleted entry": [
    `In Date,Out Date,Deleted
     3/2/26 9:00 AM,3/2/26 1:00 PM,true
     3/13/26 9:00 AM,3/13/26 1:00 PM,false`,
    ["03-13 09:00–13:00"],
  ],
};

test.each(Object.entries(LAYOUTS))("%s", (_, [text, expected]) => {
  const { question, shifts, records } = readText(text);
  expect({ question, shifts }).toEqual({ question: null, shifts: expected });
  expect(records.flatMap(({ doubts }) => doubts)).toEqual([]);
});
