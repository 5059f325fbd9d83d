// A small made-up export from each app.

export const DAYLIO = `full_date,date,weekday,time,mood,activities,scales,note_title,note
2026-03-04,March 4,Wednesday,21:10,good,"swim","Stress:\u00a0High 4/5 | Pep: 8 | Bed: 6:30","","Cold water"
2026-03-03,March 3,Tuesday,20:40,meh,"","Stress: Calm 1/5","",""
`;

export const BEARABLE = `date,weekday,time of day,category,rating/amount,detail,notes
"2nd Mar 2026","Monday","7:40","Mood","5","Flat","Slow start"
"2nd Mar 2026","Monday","am","Energy","2","Poor",""
"2nd Mar 2026","Monday","pm","Energy","5","Great",""
"2nd Mar 2026","Monday","","Sleep","6:45","",""
"2nd Mar 2026","Monday","","Sleep quality","2","Poor",""
"2nd Mar 2026","Monday","","Sleep factors","","Late screen",""
"2nd Mar 2026","Monday","all day","Lifestyle","","Caffeine - Little | Alcohol - None",""
"2nd Mar 2026","Monday","pre","Meds/Supplements","20mg","Something","With food"
"2nd Mar 2026","Monday","","Mood","9","Glad","Good news, at last"
"3rd Mar 2026","Tuesday","0:50","Mood","2","Wired","Still awake"
"3rd Mar 2026","Tuesday","","Sleep","","",""
`;

export const HOW_WE_FEEL = `Date,Mood Key,Mood,Tags (People),Tags (Places),Tags (Events),Sleep,Steps,Weather,Notes,Reflections,Takeaways
2026 Wed Mar 4 12:20 AM,a,Wistful,,Home,,0,0,,,[],[]
2026 Tue Mar 3 9:30\u202fPM,b,Stressed;Calm,Family,Home,Cooking; Chores,388.0,6400,Rain,Late dinner,"[""One"",""Two""]",[sic] rest
2026 Tue Mar 3 8:05 AM,c,Grateful,,,,388,900,Rain,Sun on the bus,[],[]
`;

export const PIXY = JSON.stringify({
  version: '1.60.0',
  items: [
    { id: '1', date: '2026-03-02', rating: 'very_bad', message: 'Rough' },
    { id: '2', date: '2026-03-02', rating: 'neutral' },
    {
      id: '3',
      date: '2026-03-03',
      dateTime: '2026-03-03T08:15:00',
      rating: 'extremely_good',
      sleep: { quality: 'good' },
      tags: [{ id: 'run' }],
    },
  ],
  tags: [{ id: 'run', title: 'Run' }],
  settings: { passcode: '4821' },
});
