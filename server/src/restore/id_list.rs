//! A set of ids, such as those of deleted accounts, kept outside the database so that a restore cannot forget them.
//! Each is an empty file: making one is atomic, so any number of servers can share the folder.

use std::{
    fs::{self, File},
    io,
    path::{Path, PathBuf},
};

use actix_web::web;
use anyhow::Context;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Clone)]
pub struct IdList {
    dir: PathBuf,
}

impl IdList {
    pub fn open(data_dir: &Path, name: &str) -> anyhow::Result<Self> {
        let dir = data_dir.join(name).join("v1");
        fs::create_dir_all(&dir).with_context(|| format!("cannot make {}", dir.display()))?;
        Ok(Self { dir })
    }

    pub fn contains(&self, id: Uuid) -> bool {
        self.dir.join(id.to_string()).exists()
    }

    /// Resolves once the ids are on disk.
    pub async fn add(&self, ids: Vec<Uuid>) -> ApiResult<()> {
        if ids.is_empty() {
            return Ok(());
        }
        let dir = self.dir.clone();
        let write = move || {
            ids.iter().try_for_each(|id| File::create(dir.join(id.to_string())).map(drop))?;
            // A new name lasts through a power cut only once its folder has been flushed.
            if cfg!(unix) { File::open(&dir)?.sync_all() } else { Ok(()) }
        };
        web::block(write).await.map_err(ApiError::internal)?.map_err(ApiError::unavailable)
    }

    pub fn all(&self) -> io::Result<Vec<Uuid>> {
        let mut ids = Vec::new();
        for entry in fs::read_dir(&self.dir)? {
            ids.extend(entry?.file_name().to_str().and_then(|name| name.parse::<Uuid>().ok()));
        }
        Ok(ids)
    }
}
