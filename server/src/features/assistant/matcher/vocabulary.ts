/**
 * The phrases that express each concept, separated by commas. A `+` adds a word's regular
 * inflections: `post+` also matches posts, posted and posting. The longest phrase wins, and a
 * phrase may be listed under several concepts.
 */
export const VOCABULARY = {
  // Whom the question is about
  self: `i, me, my, mine, myself, have i, have i got on, i have got on, do i have on, my list,
    my work, tell my`,
  we: 'we, us, our',
  who: `who, whom, whose, anyone, anybody, any one, everyone, everybody, every one, someone,
    somebody, people, person+, member+, names, folks, guys, colleague+, teammate+, team mate+,
    reportee+, my reports, direct report+, employee+, staff, those, ones, nobody, no one, others`,
  team: 'team+, my team+, our team+, squad, my squad, crew, my crew, my lot, department, group',

  // The form of the question
  what: 'what, which',
  when: 'when, what time, which time, timing+, which day+, what day+, what date',
  count: `how many, how much, how much time, how long, how often, total+, count, number of, sum,
    tally, average`,
  past: `did, was, were, been, had, have i, worked, logged, clocked, put in, spent, taken, took,
    so far, till date, to date, since, worked on`,
  next: 'next, upcoming, coming, coming up, soon, nearest, ahead, next working saturday',
  negation: 'not, no, never, without, nobody, no one, nothing',
  must: 'must, have to, has to, need+, supposed to, required, expected, meant to, got to, should',
  before: 'by, before, until, till, within',
  after:
    'after, past, beyond, outside, cross+, exceed+, over, overshot, post cutoff, post deadline',
  clockTime: 'oclock, noon, half nine',

  // Standups
  standup: `post+, poster+, update+, standup+, stand up+, check+ in, check ins, checkin+, submit+,
    submission+, scrum, dsr, dsm, dsu, daily, dailies, eod report, heard from, unposted`,
  status: 'status, statuses, report+, progress, entry',
  sent: 'sent, send, gave, give, given, fill+, shared, filed, put up, turn+ in, hand+ in',
  pending: `yet, pending, outstanding, remain+, left, still, owe+, waiting, await+, chase+,
    unposted, silent, quiet`,
  missed: 'miss+, skip+, forget+, forgot, forgotten, fail+',
  nonPoster: 'defaulter+, straggler+, non poster+, no show+, holdout+, mia',
  late: 'late, lateness, latecomer+, late comer+, delay+, tardy, belated, behind, slip+',
  onTime: 'on time, ontime, in time, punctual, timely',
  cutoff: 'cutoff, cut off, post cutoff, grace period',
  said: 'say+, said, write, wrote, written, mention+, share+ today, share+ yesterday, put',
  workOn: 'work+ on',
  activity: `up to, upto, doing, focus+, plan+, getting on, get+ on, busy with, latest,
    accomplish+, achieve+, ship+, tackle+, pick+ up`,

  // Tasks
  task: `task+, ticket+, todo+, to dos, action item+, work item+, assignment+, deliverable+, job+,
    tasklist, tasks whose`,
  workload: `to do list, todo list, task list, plate, backlog, workload, work load, queue, kanban,
    my list, my work, my board, pending work+, work pending, open item+, pending item+, agenda,
    have i got on, i have got on, do i have on, my bucket, my name, in tray`,
  toDo: 'to do, item+, thing+',
  taskState: 'open, assign+, allot+, allocate+, unfinished, incomplete, undone, active',
  inProgress: 'in progress, inprogress, wip, ongoing, underway, on the go, in flight, middle of',
  inReview: 'review+',
  notStarted: 'not start+, not yet started, unstarted, yet to start',
  highPriority: 'high, highest, urgent, important, critical, top priority, top priorities',
  mediumPriority: 'medium',
  lowPriority: 'low, lowest',
  priority: 'priority, priorities, prio, prioritise, prioritize',
  due: 'due, due date+, last date, target date+, expire+',
  overdue: 'overdue, over due, past due, lapsed',
  deadline: 'deadline+, dead line+, post deadline',
  finish: 'finish+, complete+, done, deliver+, close, closed, wrap+ up, hand+ in',

  // Schedules
  work: `work, works, working, work+ on, workday+, on duty, duty, come in, coming in, go in, going in, come,
    be in, log in, login, attend, turn up, report to office, next working saturday, needed`,
  shift: `shift+, rota, rotaed, roster+, schedule+, timetable, on nights, office hours, start time,
    end time, finish time, in time tomorrow, login time, logout time, office timing+, work timing+`,
  shiftEdge: `start+, begin+, end, ends, finish, finishes, clock in, clock on, clock off, clock out,
    knock off, log off, log out, logout, get off`,
  office: 'office',
  saturdays: 'saturdays, next working saturday, which saturday, what saturday, a saturday',
  off: 'off, day+ off, off day+, week off, weekly off, weekoff, rest day+, lie in',
  leave: `leave+, on holiday+, on hols, vacation+, pto, ooo, out of office, out of the office, away,
    out, time off, half day, unavailable, on al, on cl, on sl, on break, sabbatical, maternity`,
  sick: 'sick, ill, unwell, poorly, sickie',
  available: 'available, availability, around, back, return+, not coming',
  holiday: 'holiday+, hol, hols, festival+, chutti, long weekend+, closure+, shutdown',
  publicHoliday: `bank holiday+, bank hol+, public holiday+, national holiday+, company holiday+,
    office holiday+, official holiday+, government holiday+, gazetted, festival holiday+,
    holiday list, list of holidays, holiday calendar`,
  holidayList: `holidays, hols, festivals, bank holidays, bank hols, public holidays, national holidays,
    company holidays, office holidays, official holidays, government holidays, festival holidays,
    holiday list, list of holidays, holiday calendar`,
  festival: `christmas, boxing day, new year+, easter, easter monday, good friday, may day,
    thanksgiving, labour day, labor day, memorial day, independence day, republic day, diwali,
    deepavali, holi, eid, dussehra, pongal, onam, ugadi, sankranti, gandhi jayanti,
    ganesh chaturthi, navratri, janmashtami, raksha bandhan`,

  // Blockers
  blocker:
    'blocker+, impediment+, roadblock+, road block, road blocks, showstopper+, show stopper+',
  stuck: `block+, blockage+, unblocking, stuck, stall+, impede+, obstacle+, bottleneck+, snag+,
    hurdle+, hold+, hold ups, held, holdup+, slowing, stopping, hinder+, hindrance+, in the way, in our way,
    in my way, dependency, dependencies, waiting on something, waiting on anything, unresolved`,
  trouble:
    'issue+, problem+, trouble+, struggle+, need+ help, need+ a hand, challenge+, difficulties',

  // XP and hours
  xp: 'streak+, xp, xps, experience points',
  leaderboard: 'leaderboard+, leader board, scoreboard',
  score: `point+, score+, rank+, ranking+, position, place, placed, standing+, do i stand, winning,
    leading, in the lead, league table, in a row, on the trot, on the bounce, consecutive,
    consecutively, continuously, run, top, topper, exp`,
  timesheet: 'timesheet+, time sheet+, timecard+, attendance, muster',
  hours: 'hour+, how much time, time logged, time worked',
  days: 'day+, times',
  present: 'present',
  absent: 'absent, absence+, absentee+',

  // What the assistant does not do
  command: `add, create, delete, remove, erase, cancel, book, apply, approve, reject, assign,
    reassign, move, change, edit, rename, set, reset, restore, resolve, reopen, unblock, fix, mark,
    make, remind, nudge, ping, notify, message, email, call, chase, swap, switch, reschedule,
    postpone, extend, push, increase, boost, award, grant, export, download, print, turn, enable,
    disable, sign, invite, deactivate, write, draft, raise, request, declare, put, correct, clear,
    regularise, regularize, escalate, warn, ask, ignore, bump, archive, transfer, undo, freeze`,
  /** A command only before an object, as in "post my update". Otherwise it is part of a question. */
  commandWithObject: `post, submit, update, send, fill, close, complete, finish, start, schedule, log,
    record, report, shift, block, tell, clock, check me in, tick, take, plan`,
  explanation: `why, how to, how do, how does, how can, how should, how come, what happens, what if,
    if i, explain, mean, means, meaning, define, definition, calculated, what is a, what is an,
    can i, may i, allowed, tips, advice, ideas, improve, rule+, suggest+, recommend+, difference`,
  offTopic: `pay, paid, payday, payroll, payslip+, salary, salaries, wage+, bonus, overtime, expense+,
    reimburse+, invoice+, policy, policies, balance, entitle+, entitlement, allowance, quota,
    carry forward, encash+, accrue+, comp off, fire+, sack+, punish+, promote+, promotion, appraisal,
    resign+, quit, notice period, lazy, laziest, worst, performer+, password+, note+, weather,
    post office, blog, instagram, linkedin, facebook, twitter, from home, wfh, destination+, flight+,
    hotel+, joke+, poem, recipe+, birthday+, party, phone number, opening hours, translate`,
};
