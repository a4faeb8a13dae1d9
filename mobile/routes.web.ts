// Metro reads the mode from the source, so it has to be a literal. It matches `asyncRoutes` in app.config.ts.
export const routes =
  process.env.NODE_ENV === 'production'
    ? require.context('./app', true, /\.tsx$/, 'lazy')
    : require.context('./app', true, /\.tsx$/);
