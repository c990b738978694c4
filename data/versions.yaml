# Written by `npm run data:build`. Never edit or revert it.
timetable: 000004-52531102
rules: 000004-dcb6c064
